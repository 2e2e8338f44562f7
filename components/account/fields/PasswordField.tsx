import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { IconAction } from '@/components/ui/IconAction';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/lib/contract/auth';

import type { AccountFieldProps } from './field-props';

const AUTOFILL_PROPS = {
  current: { autoComplete: 'current-password', textContentType: 'password' },
  new: {
    autoComplete: 'new-password',
    textContentType: 'newPassword',
    passwordRules: `minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`,
  },
} satisfies Record<string, TextInputProps>;

interface Props<Values extends FieldValues> extends AccountFieldProps<Values> {
  label: string;
  purpose: keyof typeof AUTOFILL_PROPS;
}

export function PasswordField<Values extends FieldValues>({
  purpose,
  ...props
}: Props<Values>): ReactElement {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      hint={
        purpose === 'new' ? t('fields.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined
      }
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="go"
      trailing={
        <IconAction
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(`fields.${isVisible ? 'hide' : 'show'}.${purpose}`)}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...AUTOFILL_PROPS[purpose]}
      {...props}
    />
  );
}
