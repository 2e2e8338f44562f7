import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSearchField } from '@/components/pickers/PlaceSearchField';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_PLACE_QUERY_LENGTH, type Place } from '@/lib/contract/places';

interface Props {
  /** The place's name in the file. */
  name: string;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function PlaceChoiceSheet({ name, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation('chartFiles');
  const [text, setText] = useState(name.slice(0, MAX_PLACE_QUERY_LENGTH));
  return (
    <Sheet title={t('places.choose', { name })} onClose={onClose}>
      <PlaceSearchField
        text={text}
        onChangeText={setText}
        onSelect={(place) => {
          onSelect(place);
          onClose();
        }}
      />
    </Sheet>
  );
}
