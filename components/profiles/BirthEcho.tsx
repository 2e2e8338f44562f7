import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ParsedBirth } from '@/lib/features/profiles/birth-schema';
import { describeBirthInWords } from '@/lib/features/profiles/describe-birth';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** The birth in words, so that a wrong am or pm, month or sign is noticed before saving. */
export function BirthEcho({ birth }: { birth: ParsedBirth }): ReactElement {
  const { t } = useTranslation('profiles');
  const locale = useLocale();
  return (
    <Card className="gap-1 bg-accentTint">
      <Text variant="eyebrow">{t('echo.title')}</Text>
      {birth.offset ? (
        <Text variant="subheading">{describeBirthInWords(birth.fields, birth.offset, locale)}</Text>
      ) : (
        <Text variant="muted">{t('echo.unanswered')}</Text>
      )}
    </Card>
  );
}
