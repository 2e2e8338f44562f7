import { useState, type ReactElement } from 'react';

import { TaskProgress } from '@/components/data-transfer/TaskProgress';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/lib/contract/places';
import type { ChartFileProblem } from '@/lib/domain/chart-files';
import { usePlaceLookup } from '@/lib/features/chart-files/use-place-lookup';
import { describeSearchFailure } from '@/lib/features/pickers/search-failure';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { PlaceChoiceSheet } from './PlaceChoiceSheet';

/** Places that are looked up, and then reviewed, at a time. */
const BATCH_SIZE = 100;

interface Props {
  problems: ChartFileProblem[];
  onConfirm: (places: [string, Place][]) => void;
}

/** Looks up the places of rows without coordinates. No place is used until the user confirms it. */
export function PlaceLookupCard({ problems, onConfirm }: Props): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const { suggestions, setSuggestion, search } = usePlaceLookup();
  const [openName, setOpenName] = useState<string | null>(null);
  const names = [
    ...new Set(problems.filter(({ code }) => code === 'placeOnly').map(({ value }) => value)),
  ];
  if (names.length === 0) return null;

  const searchedNames = names.filter((name) => suggestions.has(name));
  const nextBatch = names.filter((name) => !suggestions.has(name)).slice(0, BATCH_SIZE);
  const matches = searchedNames.flatMap((name): [string, Place][] => {
    const place = suggestions.get(name);
    return place ? [[name, place]] : [];
  });
  return (
    <Card className="gap-2 bg-actionTint p-3">
      <Text variant="subheading">{t('chartFiles:places.title', { count: names.length })}</Text>
      <Text>
        {t(searchedNames.length > 0 ? 'chartFiles:places.review' : 'chartFiles:places.privacy')}
      </Text>
      {searchedNames.length > 0 && !search.isPending && (
        <RowGroup>
          {searchedNames.map((name) => (
            <ListRow
              key={name}
              icon={suggestions.get(name) ? 'location-outline' : 'search-outline'}
              label={name}
              description={suggestions.get(name)?.label ?? t('chartFiles:places.noMatch')}
              onPress={() => setOpenName(name)}
            />
          ))}
        </RowGroup>
      )}
      {search.isError && (
        <Notice tone="danger" message={describeSearchFailure(search.error, locale)} />
      )}
      {search.isPending && (
        <TaskProgress label={t('chartFiles:places.searching')} fraction={search.progress} />
      )}
      {!search.isPending && matches.length > 0 && (
        <Button
          variant="secondary"
          label={t('chartFiles:places.confirm', { count: matches.length })}
          onPress={() => onConfirm(matches)}
        />
      )}
      {!search.isPending && matches.length === 0 && nextBatch.length > 0 && (
        <Button
          variant="secondary"
          label={t('chartFiles:places.lookUp', { count: nextBatch.length })}
          onPress={() => search.mutate(nextBatch)}
        />
      )}
      {openName !== null && (
        <PlaceChoiceSheet
          name={openName}
          onSelect={(place) => setSuggestion(openName, place)}
          onClose={() => setOpenName(null)}
        />
      )}
    </Card>
  );
}
