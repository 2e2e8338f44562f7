import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchInput } from '@/components/ui/SearchInput';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <SearchInput label={label} hint={t('search.hint')} value={value} onChangeText={onChange} />
  );
}
