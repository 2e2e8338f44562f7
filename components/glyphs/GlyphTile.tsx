import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** The tinted square behind a glyph at the start of a row. */
export function GlyphTile({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      aria-hidden
      className="min-h-10 min-w-10 items-center justify-center rounded-card border border-border bg-accentTint"
    >
      {children}
    </View>
  );
}
