import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { LANGUAGE_CODES, LANGUAGES } from '@/content/languages';
import { switchLanguage } from '@/lib/platform/settings/language-setting';
import { useLocale } from '@/lib/platform/settings/use-locale';

const OPTIONS = LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name }));

export function LanguageChips(): ReactElement {
  const { t, language } = useLocale();
  return (
    <ChipGroup
      label={t('language.label')}
      options={OPTIONS}
      value={language}
      onChange={switchLanguage}
    />
  );
}
