import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchInput } from '@/components/ui/SearchInput';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { useChoice } from '@/lib/platform/settings/use-choice';

import { YearList } from './YearList';

interface Props {
  kind: 'festivals' | 'fasts';
  year: string;
  onChooseFasts: () => void;
}

export function YearTab({ kind, year, onChooseFasts }: Props): ReactElement {
  const { t } = useTranslation('calendar');
  const { visibleGroups, tradition } = useCalendarContext();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const [selectedGroup, selectGroup] = useChoice('fastGroup');
  const fastGroup = visibleGroups.includes(selectedGroup) ? selectedGroup : visibleGroups.at(0);
  const group = kind === 'festivals' ? 'festival' : fastGroup;

  if (!group) {
    return (
      <EmptyState
        icon="moon-outline"
        title={t('list.noFastsTitle')}
        message={t('list.noFastsMessage')}
        action={{ label: t('list.chooseFasts'), onPress: onChooseFasts }}
      />
    );
  }
  return (
    <>
      {group === 'festival' ? (
        <SearchInput
          label={t('list.search')}
          hint={t('list.searchHint')}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : (
        <ChipGroup
          label={t('options.groups')}
          options={visibleGroups.map((value) => ({ value, label: t(`groups.${value}`) }))}
          value={group}
          onChange={selectGroup}
        />
      )}
      {group === 'ekadashi' && (
        <Button
          variant="plain"
          icon="options-outline"
          label={t(`traditions.${tradition}.change`)}
          className="-my-2 -ml-2 max-w-full self-start"
          onPress={onChooseFasts}
        />
      )}
      <YearList year={year} group={group} query={query} />
    </>
  );
}
