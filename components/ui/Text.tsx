import { use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { FontScalingContext } from './font-scaling-context';
import { adaptClassesToScript, ScriptContext } from './script-typography';

const VARIANT_CLASSES = {
  display: 'font-strong text-display text-foreground',
  title: 'font-strong text-title text-foreground',
  heading: 'font-strong text-heading text-foreground',
  subheading: 'font-strong text-prose text-foreground',
  prose: 'font-regular text-prose text-foreground',
  body: 'font-regular text-body text-foreground',
  label: 'font-strong text-body text-foreground',
  muted: 'font-regular text-body text-muted',
  caption: 'font-regular text-caption text-muted',
  eyebrow: 'font-strong text-caption uppercase tracking-[0.6px] text-muted',
  mono: 'font-mono text-body text-foreground',
};

/** A browser otherwise lets a long word overflow its row, where a phone breaks it. */
const WORD_BREAK_CLASS = 'web:[overflow-wrap:anywhere]';

export type TextVariant = keyof typeof VARIANT_CLASSES;

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { title: 1, heading: 2 };

/** iOS enlarges text up to 3.6 times, at which a fixed header or footer would fill the screen. */
export const MAX_LABEL_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
}

export function Text({ variant = 'body', className, ...props }: TextProps): ReactElement {
  const headingLevel = HEADING_LEVELS[variant];
  const classes = mergeClasses(WORD_BREAK_CLASS, VARIANT_CLASSES[variant], className);
  return (
    <NativeText
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel}
      allowFontScaling={use(FontScalingContext)}
      maxFontSizeMultiplier={headingLevel ? MAX_LABEL_FONT_SCALE : undefined}
      className={adaptClassesToScript(classes, props.children, use(ScriptContext))}
      {...props}
    />
  );
}
