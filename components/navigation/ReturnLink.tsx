import { useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { findDestination } from './destinations';
import { openRoute } from './open-route';

/** Links back to the path in the URL parameter `from`. Renders nothing without a known one. */
export function ReturnLink(): ReactElement | null {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams();
  const destination = typeof from === 'string' && findDestination(from);
  if (!destination) return null;
  return (
    <Button
      variant="plain"
      icon="arrow-back-outline"
      label={t('navigation.returnTo', { screen: t(`navigation.${destination.name}`) })}
      className="-my-2 -ml-2 max-w-full self-start"
      onPress={() => openRoute(from as Href)}
    />
  );
}
