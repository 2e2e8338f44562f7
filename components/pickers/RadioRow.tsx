import type { ReactElement } from 'react';

import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { Icon } from '@/components/ui/Icon';
import { ROW_CLASSES, RowContent } from '@/components/ui/RowContent';

export interface RadioRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function RadioRow({ isChecked, onPress, ...content }: RadioRowProps): ReactElement {
  return (
    <ChoicePressable
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      <Icon name={isChecked ? 'radio-button-on' : 'radio-button-off'} size={22} />
      <RowContent {...content} />
    </ChoicePressable>
  );
}
