import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Body } from '@/lib/domain/astrology';

interface Props extends PropsWithChildren {
  /** Its glyph is omitted with large text, which needs the width. */
  body: Body;
  headline: ReactNode;
  sheetTitle: string;
  /** Mounted only while the sheet is open. */
  reason: ReactNode;
}

/** A statement of the portrait, which opens its reason in a sheet. */
export function ReasonButton({
  body,
  headline,
  sheetTitle,
  reason,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('interpretations');
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('portrait.showReason')}
        onPress={() => setIsOpen(true)}
        className="min-h-target py-2.5 active:opacity-60"
      >
        <View className="flex-row items-center gap-2 pb-0.5">
          {!isLargeText && <BodyGlyph body={body} color="onHeroAccent" />}
          <View className="flex-1 pt-[2px]">{headline}</View>
          <Icon name="chevron-forward-outline" size={16} color="onHero" />
        </View>
        {children}
      </Pressable>
      {isOpen && (
        <Sheet title={sheetTitle} onClose={() => setIsOpen(false)}>
          {reason}
        </Sheet>
      )}
    </>
  );
}
