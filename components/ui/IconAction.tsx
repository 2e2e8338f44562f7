import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import type { ColorToken } from '@/lib/platform/theme/tokens';

import { Icon, type IconGlyph } from './Icon';

interface Props extends Omit<PressableProps, 'children'> {
  icon: IconGlyph;
  /** The accessible name; it is not displayed. */
  label: string;
  color?: ColorToken;
}

/** A button that shows only an icon. */
export function IconAction({
  icon,
  label,
  color = 'foreground',
  className,
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        'h-target w-target items-center justify-center rounded-control active:opacity-50',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
