import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { KeyboardAwareScrollView } from './keyboard';
import { useScreenContentStyle, type ScreenWidth } from './use-screen-content-style';

/** Leaves room for a hint or an error between the focused input and the keyboard. */
const KEYBOARD_CLEARANCE = 64;

/** The scrolling body of a screen, clear of the keyboard, the tab bar and the home indicator. */
export function Screen({
  width,
  children,
}: PropsWithChildren<{ width?: ScreenWidth }>): ReactElement {
  const contentStyle = useScreenContentStyle(width);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-3" style={contentStyle}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
