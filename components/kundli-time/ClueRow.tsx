import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

export const NOT_GIVEN = -1;

interface Props {
  clue: 'ascendant' | 'navamsa' | 'moonPada';
  optionLabels: string[];
  /** An index into `optionLabels`, or `NOT_GIVEN`. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ClueRow({ clue, optionLabels, selectedIndex, onSelect }: Props): ReactElement {
  const { t } = useTranslation('kundli');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`${clue}.label`);
  const isOptional = clue !== 'ascendant';
  const options = optionLabels.map((optionLabel, value) => ({ value, label: optionLabel }));

  function selectOption(index: number): void {
    setIsOpen(false);
    onSelect(index);
  }

  return (
    <>
      <ListRow
        label={label}
        description={optionLabels[selectedIndex] ?? t(isOptional ? 'optional' : 'choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Text variant="muted">{t(`${clue}.hint`)}</Text>
          <ChipGroup
            label={label}
            options={
              isOptional ? [...options, { value: NOT_GIVEN, label: t('notGiven') }] : options
            }
            value={selectedIndex}
            onChange={selectOption}
          />
        </Sheet>
      )}
    </>
  );
}
