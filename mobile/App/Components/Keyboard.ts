export {
  KeyboardAvoidingView as BesideKeyboard,
  KeyboardStickyView as AboveKeyboard,
  KeyboardAwareScrollView as FormScrollView,
} from 'react-native-keyboard-controller';
