import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconGlyph } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/lib/contract/places';
import { describePlacePosition } from '@/lib/features/pickers/place-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  title: string;
  icon: IconGlyph;
  places: Place[];
  onSelect: (place: Place) => void;
}

/** Renders nothing without places. */
export function PlaceList({ title, icon, places, onSelect }: Props): ReactElement | null {
  const locale = useLocale();
  if (places.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-1.5">
      <Text variant="caption" aria-live="polite">
        {title}
      </Text>
      <RowGroup>
        {places.map((place) => (
          <ListRow
            key={JSON.stringify(place)}
            icon={icon}
            label={place.label || locale.t('pickers:search.unnamed')}
            description={describePlacePosition(place, locale)}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
