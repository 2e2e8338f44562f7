import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Takes taps and clicks only. Another control must offer its action to keyboards and screen readers. */
export function PointerTarget(props: PressableProps): ReactElement {
  return <Pressable accessible={false} importantForAccessibility="no" tabIndex={-1} {...props} />;
}
