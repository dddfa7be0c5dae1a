// A browser keeps the focused field above the keyboard by itself.
export { View as AboveKeyboard, ScrollView as FormScrollView } from 'react-native';
