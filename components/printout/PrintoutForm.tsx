import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { createNextKeyProps, LITERAL_KEYPAD } from '@/components/pickers/keypads';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import type { Content } from '@/content/languages';
import type { BirthProfile } from '@/lib/contract/records';
import type { Printout } from '@/lib/domain/printout/printout';
import { formatBirthLine } from '@/lib/features/chart/birth-line';
import {
  createPrintoutSchema,
  MAX_PRINTED_TEXT_LENGTH,
  PRINTOUT_FIELDS,
  type PrintoutTexts,
} from '@/lib/features/printout/printout-schema';
import { createVocabulary } from '@/lib/features/printout/vocabulary';
import { useLocale } from '@/lib/platform/settings/use-locale';

export interface PrintoutEntry {
  texts: PrintoutTexts;
  printout: Printout;
}

interface Props {
  profile: BirthProfile;
  glossary: Content['glossary'];
  initialTexts?: PrintoutTexts;
  onSubmit: (entry: PrintoutEntry) => void;
}

const EMPTY_TEXTS: PrintoutTexts = { ascendant: '', moon: '', rahu: '', dasha: '' };

export function PrintoutForm({
  profile,
  glossary,
  initialTexts = EMPTY_TEXTS,
  onSubmit,
}: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const resolver = standardSchemaResolver(
    createPrintoutSchema(createVocabulary(glossary, locale), locale),
  );
  const { control, handleSubmit, getValues, setFocus } = useForm({
    defaultValues: initialTexts,
    resolver,
  });

  function submitForm(): void {
    void handleSubmit((printout) => onSubmit({ printout, texts: getValues() }))();
  }

  return (
    <View className="gap-4">
      <View className="gap-1">
        <Text variant="prose">{t('printout:introduction', { name: profile.name })}</Text>
        <Text variant="muted">{formatBirthLine(profile, locale)}</Text>
      </View>
      {PRINTOUT_FIELDS.map((field, index) => {
        const nextField = PRINTOUT_FIELDS.at(index + 1);
        return (
          <FormTextField
            key={field}
            {...LITERAL_KEYPAD}
            {...(nextField
              ? createNextKeyProps(() => setFocus(nextField))
              : { onSubmitEditing: submitForm })}
            control={control}
            name={field}
            maxLength={MAX_PRINTED_TEXT_LENGTH}
            label={t(`printout:fields.${field}.label`)}
            hint={t(`printout:fields.${field}.hint`)}
          />
        );
      })}
      <Button label={t('printout:submit')} onPress={submitForm} className="md:self-start" />
    </View>
  );
}
