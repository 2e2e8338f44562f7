import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useIsLargeText } from '@/components/ui/use-is-large-text';

interface Props extends PropsWithChildren {
  /** Omitted with large text, which needs the width. */
  glyph: ReactNode;
  sheetTitle: string;
  /** Mounted only while the sheet is open. */
  reason: ReactNode;
}

/** A statement of the portrait, which opens its reason in a sheet. */
export function ReasonButton({ glyph, sheetTitle, reason, children }: Props): ReactElement {
  const { t } = useTranslation('interpretations');
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('portrait.showReason')}
        onPress={() => setIsOpen(true)}
        className="min-h-target flex-row items-center gap-3 py-2 active:opacity-60"
      >
        {!isLargeText && glyph}
        <View className="flex-1">{children}</View>
        <Icon name="chevron-forward-outline" size={16} color="onHero" />
      </Pressable>
      {isOpen && (
        <Sheet title={sheetTitle} onClose={() => setIsOpen(false)}>
          {reason}
        </Sheet>
      )}
    </>
  );
}
