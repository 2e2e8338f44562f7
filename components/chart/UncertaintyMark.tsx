import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

const PILL_CLASSES =
  'min-w-[18px] items-center rounded-full border border-actionText bg-actionTint px-1';

interface Props extends PropsWithChildren {
  /** Leaves out the pill, for a cell that is too narrow to be a button. */
  isCompact?: boolean;
}

/** Draws a "?" after `children`. */
export function UncertaintyMark({ isCompact = false, children }: Props): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <View
      className={mergeClasses(
        'min-h-5 shrink flex-row items-center',
        !isCompact && 'flex-wrap gap-x-[3px]',
      )}
    >
      {children}
      <View className={mergeClasses('-top-0.5', !isCompact && PILL_CLASSES)}>
        <Text variant="caption" className="top-0.5 font-strong leading-4 text-actionText">
          {t('uncertainty.mark')}
        </Text>
      </View>
    </View>
  );
}
