import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

export const ROW_CLASSES = 'min-h-[56px] flex-row items-center gap-3 px-4 py-2.5 active:opacity-60';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconGlyph;
  isDestructive?: boolean;
}

export function RowContent({
  label,
  description,
  icon,
  isDestructive,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1">
        <Text variant="label" className={isDestructive ? 'text-danger' : undefined}>
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
    </>
  );
}
