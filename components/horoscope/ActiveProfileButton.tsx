import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface Props {
  isFollowingProfile: boolean;
  onPress: () => void;
}

export function ActiveProfileButton({ isFollowingProfile, onPress }: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  return (
    <Button
      variant="plain"
      icon={isFollowingProfile ? 'checkmark-circle' : 'person-circle-outline'}
      label={t('useActiveProfile')}
      className="max-w-full px-0"
      onPress={onPress}
    />
  );
}
