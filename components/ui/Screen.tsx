import {
  useEffect,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { KeyboardAwareScrollView } from './keyboard';
import { useScreenContentStyle, type ScreenWidth } from './use-screen-content-style';

interface Props extends PropsWithChildren {
  width?: ScreenWidth;
  /** Gap between the focused input and the keyboard. The default fits a hint or an error. */
  keyboardClearance?: number;
  /** The screen scrolls to its top whenever this value's identity changes. */
  scrollResetKey?: unknown;
}

/** The scrolling body of a screen, clear of the keyboard, the tab bar and the home indicator. */
export function Screen({
  width,
  keyboardClearance = 64,
  scrollResetKey,
  children,
}: Props): ReactElement {
  const contentStyle = useScreenContentStyle(width);
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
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
