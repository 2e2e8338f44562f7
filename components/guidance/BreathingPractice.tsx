import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { blockSecondTap } from '@/components/ui/double-tap';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { countBreaths } from '@/lib/features/guidance/breathing-pace';
import { useBreathingSession } from '@/lib/features/guidance/use-breathing-session';
import { BREATHING_MINUTES, type Choices } from '@/lib/platform/settings/choices';
import { useChoice } from '@/lib/platform/settings/use-choice';

import { BreathingCircle } from './BreathingCircle';

/** Keeps the screen on while it is mounted: a session involves no touches. */
function WakeLock(): null {
  useKeepAwake('breathing', { suppressDeactivateWarnings: true });
  return null;
}

export function BreathingPractice(): ReactElement {
  const { t } = useTranslation('guidance', { keyPrefix: 'breathing' });
  const [durationMinutes, setDurationMinutes] = useChoice('breathingMinutes');
  const { breath, isComplete, startSession, resetSession } = useBreathingSession(durationMinutes);
  const total = countBreaths(durationMinutes);
  const status = breath?.phase ?? (isComplete ? 'complete' : 'ready');
  useAnnouncement(status === 'ready' ? undefined : t(status));

  function changeDuration(minutes: Choices['breathingMinutes']): void {
    resetSession();
    setDurationMinutes(minutes);
  }

  function toggleSession(): void {
    blockSecondTap();
    if (breath) resetSession();
    else startSession();
  }

  return (
    <Card className="items-center">
      {breath && <WakeLock />}
      <BreathingCircle breath={breath} />
      <View>
        <Text role="status" className="text-center font-strong text-heading">
          {t(status)}
        </Text>
        <Text variant="muted" className="text-center">
          {breath ? t('progress', { number: breath.breathNumber, total }) : t('plan', { total })}
        </Text>
      </View>
      <ChipGroup
        label={t('duration')}
        options={BREATHING_MINUTES.map((value) => ({
          value,
          label: t('minutes', { count: value }),
        }))}
        value={durationMinutes}
        onChange={changeDuration}
      />
      <Button
        variant={breath ? 'secondary' : 'primary'}
        label={t(breath ? 'stop' : 'start')}
        className="w-full max-w-drawer"
        onPress={toggleSession}
      />
    </Card>
  );
}
