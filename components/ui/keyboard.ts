// Edge-to-edge Android does not resize the window for the keyboard, so the app moves its content.
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
