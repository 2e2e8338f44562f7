import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { TextField } from '@/components/ui/TextField';
import { MAX_PLACE_QUERY_LENGTH, MIN_PLACE_QUERY_LENGTH, type Place } from '@/lib/contract/places';

import type { FieldBinding } from './field-binding';
import { LITERAL_KEYPAD } from './keypads';
import { PlaceSuggestions } from './PlaceSuggestions';

interface Props extends FieldBinding {
  text: string;
  onChangeText: (text: string) => void;
  onSelect: (place: Place) => void;
}

export function PlaceSearchField({
  text,
  onChangeText,
  onSelect,
  ...binding
}: Props): ReactElement {
  const { t } = useTranslation('pickers');
  const query = text.trim();
  const isSearching = query.length >= MIN_PLACE_QUERY_LENGTH;

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    onSelect(place);
  }

  return (
    <View className="gap-1.5">
      <TextField
        {...LITERAL_KEYPAD}
        {...binding}
        label={t('search.label')}
        hint={isSearching ? undefined : t('search.hint')}
        autoCapitalize="words"
        enterKeyHint="search"
        maxLength={MAX_PLACE_QUERY_LENGTH}
        value={text}
        onChangeText={onChangeText}
        trailing={
          text ? (
            <IconAction
              icon="close-circle-outline"
              color="muted"
              label={t('search.clear')}
              onPress={() => onChangeText('')}
            />
          ) : (
            <View className="w-target items-center">
              <Icon name="search-outline" color="muted" />
            </View>
          )
        }
      />
      {isSearching && <PlaceSuggestions query={query} onSelect={selectPlace} />}
    </View>
  );
}
