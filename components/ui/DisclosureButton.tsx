import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';

interface Props extends RowContentProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** A row that shows and hides the content after it. */
export function DisclosureButton({ isExpanded, onChange, ...content }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      className={ROW_CLASSES}
    >
      <RowContent {...content} />
      <Icon
        name={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
        size={16}
        color="muted"
      />
    </Pressable>
  );
}
