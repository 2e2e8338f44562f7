import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { renderDraggableScrollView } from '@/components/ui/DraggableScrollView';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useZoneDirectory } from '@/lib/features/pickers/use-zone-directory';
import type { Zones } from '@/lib/features/pickers/use-zones';

import { LITERAL_KEYPAD } from './keypads';
import { RadioRow } from './RadioRow';

interface Props {
  zones: Zones;
  /** Listed first. */
  nearbyZoneIds: string[];
  selectedZoneId: string | null;
  onSelect: (zoneId: string) => void;
  onClose: () => void;
}

export function ZoneListSheet({
  zones,
  nearbyZoneIds,
  selectedZoneId,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('pickers');
  const [query, setQuery] = useState('');
  const { searchZones, getCountryName } = useZoneDirectory(zones);
  const matches = searchZones(query);
  const nearbyMatches = nearbyZoneIds.filter((zoneId) => matches.includes(zoneId));

  function describeZone(zoneId: string): string | undefined {
    const country = getCountryName(zoneId);
    return country && nearbyZoneIds.includes(zoneId) ? t('zone.nearby', { country }) : country;
  }

  return (
    <Sheet title={t('zone.listTitle')} isScrollable={false} onClose={onClose}>
      {/* A constant height keeps the search field still while the list is filtered. */}
      <View className="h-[520px] shrink">
        <View className="gap-3 px-4 pb-2 pt-3">
          <TextField
            {...LITERAL_KEYPAD}
            label={t('zone.searchLabel')}
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
          />
          {matches.length === 0 && <Notice message={t('zone.noMatch')} />}
        </View>
        <FlatList
          role="radiogroup"
          aria-label={t('zone.listTitle')}
          keyboardShouldPersistTaps="handled"
          data={[...new Set([...nearbyMatches, ...matches])]}
          keyExtractor={(zoneId) => zoneId}
          windowSize={5}
          renderScrollComponent={renderDraggableScrollView}
          renderItem={({ item: zoneId }) => (
            <RadioRow
              label={zoneId}
              description={describeZone(zoneId)}
              isChecked={zoneId === selectedZoneId}
              onPress={() => onSelect(zoneId)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}
