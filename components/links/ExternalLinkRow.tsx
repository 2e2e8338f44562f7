import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ROW_CLASSES, RowContent, type RowContentProps } from '@/components/ui/RowContent';
import { showToast } from '@/lib/platform/toast/toast-store';

interface Props extends RowContentProps {
  url: string;
  leading?: ReactNode;
}

/** A row that opens `url` in the browser. */
export function ExternalLinkRow({ url, leading, ...content }: Props): ReactElement {
  const { t } = useTranslation('settings');

  function openLink(): void {
    Linking.openURL(url).catch(() => showToast({ message: t('linkFailed') }));
  }

  return (
    <Pressable
      role="button"
      accessibilityHint={t('linkHint')}
      onPress={openLink}
      className={ROW_CLASSES}
    >
      {leading}
      <RowContent {...content} />
      <Icon name="open-outline" size={16} color="muted" />
    </Pressable>
  );
}
