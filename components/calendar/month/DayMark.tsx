import type { ReactElement } from 'react';
import { View } from 'react-native';

const MARK_CLASSES = {
  festival: 'h-[7px] w-[7px] rotate-45 rounded-[1px] bg-actionText',
  fast: 'h-[6px] w-[6px] rounded-full bg-accent',
  eclipse: 'h-[9px] w-[9px] rounded-full border-2 border-danger',
  family: 'h-[3px] w-[18px] rounded-full bg-accent',
};

export type MarkKind = keyof typeof MARK_CLASSES;

/** Each kind has a shape of its own, so that colour is not the only cue. */
export function DayMark({ kind }: { kind: MarkKind }): ReactElement {
  return <View className={MARK_CLASSES[kind]} />;
}
