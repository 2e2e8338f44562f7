import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { getBreathState, type BreathState } from './breathing-pace';

interface BreathingSession {
  /** Null unless the session is running. */
  breath: BreathState | null;
  isComplete: boolean;
  startSession: () => void;
  resetSession: () => void;
}

/** Counts timer ticks instead of reading the clock, so a suspended app resumes in mid-session. */
export function useBreathingSession(durationMinutes: number): BreathingSession {
  const [isStarted, setIsStarted] = useState(false);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isComplete = isStarted && elapsedSeconds >= durationMinutes * secondsInMinute;
  const isRunning = isStarted && !isComplete;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(
      () => setElapsedSeconds((seconds) => seconds + 1),
      millisecondsInSecond,
    );
    return () => clearInterval(interval);
  }, [isRunning]);

  function startSession(): void {
    setElapsedSeconds(0);
    setIsStarted(true);
  }

  return {
    breath: isRunning ? getBreathState(elapsedSeconds) : null,
    isComplete,
    startSession,
    resetSession: () => setIsStarted(false),
  };
}
