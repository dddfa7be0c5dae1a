// A browser keeps the focused field above the keyboard by itself.
export { View as BesideKeyboard, View as AboveKeyboard, ScrollView as FormScrollView } from 'react-native';
