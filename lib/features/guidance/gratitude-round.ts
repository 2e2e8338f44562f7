import { getPeriodIndex } from '@/lib/domain/readings/rotation';

export const PROMPTS_PER_ROUND = 3;

/** Rotation index of the first prompt on `date`. Each day continues where the previous one ended. */
export function getFirstPromptIndex(date: string): number {
  return getPeriodIndex('day', new Date(date)) * PROMPTS_PER_ROUND;
}
