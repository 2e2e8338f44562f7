import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';

import { BackendError } from '@/lib/platform/services/backend';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { describeAccountError } from './account-text';
import { translateIssues } from './form-rules';

const FIELD_ERROR_CODES = ['invalid_credentials', 'invalid_code', 'common_password'] as const;
type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

interface Options<Values extends FieldValues> {
  schema: v.GenericSchema<Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit: (values: Values) => Promise<void>;
  /** The field beside which a refusal is shown. Other failures appear in `errorMessage`. */
  fieldsByErrorCode?: Partial<Record<FieldErrorCode, NoInfer<FieldPath<Values>>>>;
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

export type AccountForm<Values extends FieldValues> = FormSubmission &
  Pick<UseFormReturn<Values, unknown, Values>, 'control' | 'getValues' | 'setFocus'>;

function findFieldErrorCode(error: unknown): FieldErrorCode | undefined {
  return FIELD_ERROR_CODES.find((code) => error instanceof BackendError && error.code === code);
}

export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  fieldsByErrorCode = {},
}: Options<Values>): AccountForm<Values> {
  const locale = useLocale();
  const { control, getValues, setFocus, setError, handleSubmit, formState } = useForm<
    Values,
    unknown,
    Values
  >({
    resolver: standardSchemaResolver(translateIssues(schema, locale)),
    defaultValues,
  });
  const { isSubmitting, errors } = formState;

  async function sendValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const code = findFieldErrorCode(error);
      const fieldName = code && fieldsByErrorCode[code];
      if (code && fieldName)
        setError(fieldName, { message: locale.t(`account:fieldRefusals.${code}`) });
      else setError('root', { message: describeAccountError(error, locale) });
    }
  }

  // The keyboard's return key stays active while the button is busy.
  function submitForm(): void {
    if (!isSubmitting) void handleSubmit(sendValues)();
  }

  return {
    control,
    getValues,
    setFocus,
    submitForm,
    isSubmitting,
    errorMessage: errors.root?.message,
  };
}
