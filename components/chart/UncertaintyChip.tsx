import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { CandidatesSheet, type UncertainValueProps } from './CandidatesSheet';

/** A "?" that opens the candidates; nothing for a certain value. `children` join its target. */
export function UncertaintyChip({
  children,
  ...props
}: PropsWithChildren<UncertainValueProps>): ReactElement | null {
  const { t } = useTranslation('chart');
  const [isOpen, setIsOpen] = useState(false);
  const { subject, uncertain } = props;
  if (uncertain.certain) return null;

  const labelKey = children ? 'uncertainty.chipWithValue' : 'uncertainty.chip';
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(labelKey, { subject, value: uncertain.value })}
        onPress={() => setIsOpen(true)}
        className={mergeClasses(
          'min-h-target min-w-target max-w-full justify-center py-3 active:opacity-60',
          !children && 'items-center',
        )}
      >
        <View className="flex-row flex-wrap items-center gap-x-1">
          {children}
          <View className="min-w-5 items-center rounded-full border border-actionText bg-actionTint px-1 pt-px">
            <Text variant="caption" className="top-px font-strong text-actionText">
              {t('uncertainty.mark')}
            </Text>
          </View>
        </View>
      </Pressable>
      {isOpen && <CandidatesSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
