import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchInput } from '@/components/ui/SearchInput';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onFocus: () => void;
}

export function SearchField({ onChange, ...props }: Props): ReactElement {
  const { t } = useTranslation('learn');
  return <SearchInput {...props} hint={t('search.hint')} onChangeText={onChange} />;
}
