import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, TextInput, View, type ScrollView } from 'react-native';

import { DraggableScrollView } from './DraggableScrollView';

/** Keeps the input's label in view. */
const CLEARANCE_ABOVE_INPUT = 40;

/**
 * The scrolling body of a sheet. The keyboard shortens a tall sheet, which can hide the focused
 * input behind the footer, so the input is scrolled to the top.
 */
export function SheetScrollView({
  isDraggable,
  children,
}: PropsWithChildren<{ isDraggable?: boolean }>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const hasFocus = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!hasFocus.current || !contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - CLEARANCE_ABOVE_INPUT }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <DraggableScrollView
      ref={scrollViewRef}
      isDraggable={isDraggable}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={contentRef}
        className="gap-3 p-4"
        onFocus={() => (hasFocus.current = true)}
        onBlur={() => (hasFocus.current = false)}
      >
        {children}
      </View>
    </DraggableScrollView>
  );
}
