// Browsers scroll the focused input above the keyboard themselves.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';
