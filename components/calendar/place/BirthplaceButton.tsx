import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getPlaceName } from '@/lib/features/panchanga/place-almanac';
import type { StoredPlace } from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  zones: Zones;
  onSelect: (place: StoredPlace) => void;
}

/** Renders nothing without a profile, or for an imported one whose zone is unknown. */
export function BirthplaceButton({ zones, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation('panchanga');
  const locale = useLocale();
  const profile = useActiveProfile().data;
  if (!profile || !zones.findZoneId(profile.timeZoneId)) return null;
  return (
    <Button
      variant="secondary"
      icon="person-outline"
      label={t('place.useBirthplace', { place: getPlaceName(profile, locale) })}
      onPress={() => onSelect(profile)}
    />
  );
}
