import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import type { PlaybackInterval } from '@/lib/core/insights/playback';
import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';

const RING_SIZE = 132;
const WARNING_SECONDS = 3;

type Props = { interval: PlaybackInterval; exerciseName: string; isPaused: boolean };

/** The countdown. It signals each interval by haptics and VoiceOver, and ticks before its end. */
export function IntervalTimer({ interval, exerciseName, isPaused }: Props) {
  const { haptics } = useServices();
  const { exerciseIndex, kind, remainingMs, durationMs } = interval;
  const seconds = Math.ceil(remainingMs / 1000);
  const stage = kind === 'rest' && exerciseIndex === 0 ? 'ready' : kind;
  const status = t(`workouts.player.${isPaused ? 'paused' : stage}`);

  useEffect(() => {
    if (stage === 'work') haptics.playSuccess();
    else haptics.playImpact();
    AccessibilityInfo.announceForAccessibility(
      t(`workouts.player.announcement.${stage}`, { name: exerciseName }),
    );
  }, [exerciseIndex, stage, exerciseName, haptics]);

  useEffect(() => {
    if (seconds <= WARNING_SECONDS) haptics.playTick();
  }, [seconds, haptics]);

  return (
    <ProgressRing
      accessible
      role="timer"
      aria-label={t('workouts.player.timer', { status, count: seconds })}
      size={RING_SIZE}
      progress={remainingMs / durationMs}
      color={stage === 'work' && !isPaused ? 'action' : 'outline'}
    >
      <AppText variant="hero" maxFontSizeMultiplier={1.1}>
        {seconds}
      </AppText>
      <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.1}>
        {status}
      </AppText>
    </ProgressRing>
  );
}
