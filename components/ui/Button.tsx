import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import type { ColorToken } from '@/lib/platform/theme/tokens';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { Icon, type IconGlyph } from './Icon';
import { MAX_LABEL_FONT_SCALE, Text } from './Text';

const BUTTON_VARIANTS = {
  primary: { className: 'border-action bg-action', color: 'onAction' },
  secondary: { className: 'border-line bg-card', color: 'foreground' },
  plain: { className: 'border-transparent px-2', color: 'accent' },
  onHero: { className: 'border-transparent px-2', color: 'onHeroAccent' },
  danger: { className: 'border-danger bg-dangerTint', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconGlyph;
  /** Shows a spinner and ignores presses, which prevents double submission. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  onPress,
  className,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { className: variantClassName, color } = BUTTON_VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      // Disabling a busy button would take the keyboard focus from it.
      onPress={isBusy ? undefined : onPress}
      className={mergeClasses(
        'min-h-target min-w-target flex-row items-center justify-center gap-2 rounded-control border px-4 py-2 active:opacity-70',
        variantClassName,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="shrink pt-[2px] text-center"
        style={{ color: palette[color] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
