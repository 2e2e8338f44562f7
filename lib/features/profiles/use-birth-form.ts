import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import isEqual from 'fast-deep-equal';
import {
  useForm,
  useWatch,
  type Control,
  type UseFormHandleSubmit,
  type UseFormSetFocus,
} from 'react-hook-form';

import { parseIfValid } from '@/lib/contract/parse-input';
import type { PlaceInput } from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { createBirthSchema, type ParsedBirth } from './birth-schema';
import { createFormSchema, type ProfileDraft } from './form-schema';
import {
  applyFormChanges,
  EMPTY_FORM_VALUES,
  type BirthFormValues,
  type OffsetInput,
} from './form-values';
import { listOffsetSeconds } from './offset-decision';

const FIELD_NAMES = [
  'name',
  'groupName',
  'note',
  'date',
  'time',
  'place',
  'offset',
  'needsPlaceReview',
] as const;

export interface BirthForm {
  control: Control<BirthFormValues, unknown, ProfileDraft>;
  handleSubmit: UseFormHandleSubmit<BirthFormValues, ProfileDraft>;
  setFocus: UseFormSetFocus<BirthFormValues>;
  values: BirthFormValues;
  changeValues: (changes: Partial<BirthFormValues>) => void;
  /** Replaces the answer about the offset, and with it the place if one is given. */
  answerOffset: (answer: Partial<OffsetInput>, place?: PlaceInput) => void;
  /** Null until the date, time, place and offset are each valid. */
  birth: ParsedBirth | null;
  isChanged: boolean;
}

export function useBirthForm(initialValues: BirthFormValues, zones: Zones): BirthForm {
  const locale = useLocale();
  const resolver = standardSchemaResolver(createFormSchema(zones, locale));
  const birthSchema = createBirthSchema(zones, locale);
  const { control, handleSubmit, setFocus, getValues, setValue, trigger, formState } = useForm({
    defaultValues: initialValues,
    resolver,
  });
  const { isSubmitted } = formState;
  const [name, groupName, note, date, time, place, offset, needsPlaceReview] = useWatch({
    control,
    name: FIELD_NAMES,
  });
  const values = { name, groupName, note, date, time, place, offset, needsPlaceReview };

  function changeValues(changes: Partial<BirthFormValues>): void {
    const previous = { ...getValues() };
    const next = applyFormChanges(previous, changes);
    for (const fieldName of FIELD_NAMES) {
      if (!isEqual(next[fieldName], previous[fieldName])) setValue(fieldName, next[fieldName]);
    }
    // Rules span fields, so one change can resolve another field's error.
    if (isSubmitted) void trigger();
  }

  function answerOffset(answer: Partial<OffsetInput>, nextPlace = place): void {
    const unanswered = { place: nextPlace, offset: EMPTY_FORM_VALUES.offset };
    const birth = parseIfValid(birthSchema, { ...values, ...unanswered });
    const answeredOffsets = birth ? listOffsetSeconds(birth.offsetChoices.offsets) : null;
    changeValues({
      place: nextPlace,
      offset: { ...unanswered.offset, ...answer, answeredOffsets },
    });
  }

  return {
    control,
    handleSubmit,
    setFocus,
    values,
    changeValues,
    answerOffset,
    birth: parseIfValid(birthSchema, values) ?? null,
    isChanged: !isEqual(values, initialValues),
  };
}
