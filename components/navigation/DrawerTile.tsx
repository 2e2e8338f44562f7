import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import type { Destination } from './destinations';
import { openRoute } from './open-route';

interface Props {
  destination: Destination;
  className?: string;
  onOpen: () => void;
}

export function DrawerTile({ destination, className, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, path, icon } = destination;
  const isCurrent = usePathname() === path;
  return (
    <Pressable
      role="button"
      aria-label={t(`navigation.${name}`)}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={() => {
        onOpen();
        openRoute(path);
      }}
      className={mergeClasses(
        'min-h-[91px] min-w-[91px] items-center justify-center gap-2 rounded-card border px-[2px] py-2 active:opacity-60',
        isCurrent ? 'border-accent bg-accentTint' : 'border-border bg-card',
        className,
      )}
    >
      <Icon name={icon} size={26} />
      <Text variant="caption" className="text-center font-strong text-foreground">
        {t(`navigation.${name}`)}
      </Text>
    </Pressable>
  );
}
