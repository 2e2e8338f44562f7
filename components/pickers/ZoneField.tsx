import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconAction } from '@/components/ui/IconAction';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { getParsedValue } from '@/lib/domain/input/parse-result';
import { changeZone } from '@/lib/features/pickers/place-changes';
import {
  AUTOMATIC_ZONE,
  listNearbyZones,
  type PlaceInput,
} from '@/lib/features/pickers/place-input';
import { parseZoneInput } from '@/lib/features/pickers/place-schema';
import type { Zones } from '@/lib/features/pickers/use-zones';

import type { FieldBinding } from './field-binding';
import { LITERAL_KEYPAD } from './keypads';
import { ZoneListSheet } from './ZoneListSheet';

interface Props extends FieldBinding {
  zones: Zones;
  value: PlaceInput;
  onChange: (value: PlaceInput) => void;
}

/** Shows the zone found from the coordinates until the user types or picks another. */
export function ZoneField({ zones, value, onChange, ...binding }: Props): ReactElement {
  const { t } = useTranslation('pickers');
  const [isListOpen, setIsListOpen] = useState(false);
  const nearbyZoneIds = listNearbyZones(value, zones);
  const [nearestZoneId = ''] = nearbyZoneIds;
  const isAutomatic = value.zoneSource === 'automatic';
  const text = isAutomatic ? nearestZoneId : value.zone;
  const zoneId = getParsedValue(parseZoneInput(text, zones));
  const isComparable = value.zoneSource === 'typed' && zoneId !== null && nearestZoneId !== '';

  const setZone = (zone: string): void =>
    onChange(changeZone(value, { zone, zoneSource: 'typed' }));
  const resetZone = (): void => onChange(changeZone(value, AUTOMATIC_ZONE));

  function openList(): void {
    Keyboard.dismiss();
    setIsListOpen(true);
  }

  function selectZone(zone: string): void {
    setZone(zone);
    setIsListOpen(false);
  }

  return (
    <>
      <TextField
        {...LITERAL_KEYPAD}
        {...binding}
        label={t('zone.label')}
        hint={t(isAutomatic ? 'zone.hintAutomatic' : 'zone.hintChosen')}
        value={text}
        onChangeText={setZone}
        onBlur={() => text.trim() === '' && resetZone()}
        trailing={
          <IconAction
            icon="list-outline"
            color="accent"
            label={t('zone.openList')}
            onPress={openList}
          />
        }
      />
      {isComparable && !nearbyZoneIds.includes(zoneId) && (
        <Notice
          tone="warning"
          message={t('zone.distant', { zone: zoneId, nearestZone: nearestZoneId })}
        >
          <Button
            variant="secondary"
            label={t('zone.useNearest', { zone: nearestZoneId })}
            onPress={resetZone}
          />
        </Notice>
      )}
      {isListOpen && (
        <ZoneListSheet
          zones={zones}
          nearbyZoneIds={nearbyZoneIds}
          selectedZoneId={zoneId}
          onSelect={selectZone}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
