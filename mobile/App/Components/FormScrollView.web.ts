// A browser keeps the focused field above the keyboard by itself.
export { ScrollView as FormScrollView } from 'react-native';
