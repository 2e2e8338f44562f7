import { secondsInMinute } from 'date-fns/constants';

export const BREATH_PHASE_SECONDS = { inhale: 4, exhale: 6 };
type BreathPhase = keyof typeof BREATH_PHASE_SECONDS;

const BREATH_SECONDS = BREATH_PHASE_SECONDS.inhale + BREATH_PHASE_SECONDS.exhale;

export interface BreathState {
  /** Counts from 1. */
  breathNumber: number;
  phase: BreathPhase;
  remainingPhaseSeconds: number;
}

export function countBreaths(durationMinutes: number): number {
  return (durationMinutes * secondsInMinute) / BREATH_SECONDS;
}

export function getBreathState(elapsedSeconds: number): BreathState {
  const secondsIntoBreath = elapsedSeconds % BREATH_SECONDS;
  const isInhaling = secondsIntoBreath < BREATH_PHASE_SECONDS.inhale;
  const phaseEnd = isInhaling ? BREATH_PHASE_SECONDS.inhale : BREATH_SECONDS;
  return {
    breathNumber: Math.floor(elapsedSeconds / BREATH_SECONDS) + 1,
    phase: isInhaling ? 'inhale' : 'exhale',
    remainingPhaseSeconds: phaseEnd - secondsIntoBreath,
  };
}
