import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

/** Every reading, interpretation and prompt is shorter, so only long AI replies collapse. */
const MAX_UNCOLLAPSED_LENGTH = 900;
const COLLAPSED_LINE_COUNT = 8;

export function SavedText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('saved');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;
  const isCollapsed = isCollapsible && !isExpanded;
  return (
    <>
      {isCollapsed ? (
        <Text variant="prose" numberOfLines={COLLAPSED_LINE_COUNT}>
          {text.slice(0, MAX_UNCOLLAPSED_LENGTH)}
        </Text>
      ) : (
        <Text variant="prose" selectable>
          {text}
        </Text>
      )}
      {isCollapsible && (
        <Button
          variant="plain"
          icon={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
          label={t(isExpanded ? 'showLess' : 'showAll')}
          className="-m-2 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
