import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { KeyboardAwareScrollView } from './keyboard';
import { useScreenContentStyle, type ScreenWidth } from './use-screen-content-style';

interface Props extends PropsWithChildren {
  width?: ScreenWidth;
  /** Gap between the focused input and the keyboard. The default fits a hint or an error. */
  keyboardClearance?: number;
}

/** The scrolling body of a screen, clear of the keyboard, the tab bar and the home indicator. */
export function Screen({ width, keyboardClearance = 64, children }: Props): ReactElement {
  const contentStyle = useScreenContentStyle(width);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View className="gap-3" style={contentStyle}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
