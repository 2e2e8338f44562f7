import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconAction } from './IconAction';
import { TextField, type TextFieldProps } from './TextField';

const MAX_SEARCH_LENGTH = 60;

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchInput(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value === '' ? (
          <View className="pointer-events-none w-target items-center">
            <Icon name="search-outline" color="muted" />
          </View>
        ) : (
          <IconAction
            icon="close-circle-outline"
            color="muted"
            label={t('actions.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
