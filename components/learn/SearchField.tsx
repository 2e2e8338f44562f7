import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { TextField } from '@/components/ui/TextField';

const MAX_SEARCH_LENGTH = 60;

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <TextField
      label={label}
      hint={t('search.hint')}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value === '' ? (
          <View className="pointer-events-none w-target items-center">
            <Icon name="search-outline" color="muted" />
          </View>
        ) : (
          <IconAction
            icon="close-circle-outline"
            color="muted"
            label={t('search.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
