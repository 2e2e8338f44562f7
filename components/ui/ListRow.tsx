import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';
import { useIsLargeText } from './use-is-large-text';

interface Props extends RowContentProps {
  onPress: () => void;
  /** Shown before the label, for artwork that is not an icon. Large text takes its room. */
  leading?: ReactNode;
  disabled?: boolean;
}

export function ListRow({ onPress, leading, disabled, ...content }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Pressable role="button" onPress={onPress} disabled={disabled} className={ROW_CLASSES}>
      {!isLargeText && leading}
      <RowContent {...content} />
      <Icon name="chevron-forward-outline" size={16} color="muted" />
    </Pressable>
  );
}
