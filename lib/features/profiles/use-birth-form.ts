import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type UseFormHandleSubmit,
  type UseFormSetFocus,
} from 'react-hook-form';

import type { Zones } from '@/lib/features/pickers/use-zones';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { createBirthSchema, type ParsedBirth } from './birth-schema';
import { createFormSchema, type ProfileDraft } from './form-schema';
import { applyFormChanges, type BirthFormValues } from './form-values';

const FIELD_NAMES = ['name', 'date', 'time', 'place', 'offset', 'needsPlaceReview'] as const;

export interface BirthForm {
  control: Control<BirthFormValues, unknown, ProfileDraft>;
  handleSubmit: UseFormHandleSubmit<BirthFormValues, ProfileDraft>;
  setFocus: UseFormSetFocus<BirthFormValues>;
  values: BirthFormValues;
  changeValues: (changes: Partial<BirthFormValues>) => void;
  /** Null until the date, time, place and offset are each valid. */
  birth: ParsedBirth | null;
  isChanged: boolean;
  /** True after a change of date, time or place has cleared the user's offset. */
  isOffsetDropped: boolean;
}

export function useBirthForm(initialValues: BirthFormValues, zones: Zones): BirthForm {
  const locale = useLocale();
  const resolver = useMemo(() => zodResolver(createFormSchema(zones, locale)), [zones, locale]);
  const birthSchema = useMemo(() => createBirthSchema(zones, locale), [zones, locale]);
  const { control, handleSubmit, setFocus, getValues, setValue, trigger, formState } = useForm({
    defaultValues: initialValues,
    resolver,
  });
  const { isSubmitted } = formState;
  const [name, date, time, place, offset, needsPlaceReview] = useWatch({
    control,
    name: FIELD_NAMES,
  });
  const values = { name, date, time, place, offset, needsPlaceReview };
  const [isOffsetDropped, setIsOffsetDropped] = useState(false);

  function changeValues(changes: Partial<BirthFormValues>): void {
    const previous = { ...getValues() };
    const next = applyFormChanges(previous, changes);
    if (next.offset !== previous.offset) setIsOffsetDropped(changes.offset === undefined);
    for (const fieldName of FIELD_NAMES) {
      if (!isEqual(next[fieldName], previous[fieldName])) setValue(fieldName, next[fieldName]);
    }
    // Rules span fields, so one change can resolve another field's error.
    if (isSubmitted) void trigger();
  }

  return {
    control,
    handleSubmit,
    setFocus,
    values,
    changeValues,
    birth: birthSchema.safeParse(values).data ?? null,
    isChanged: !isEqual(values, initialValues),
    isOffsetDropped,
  };
}
