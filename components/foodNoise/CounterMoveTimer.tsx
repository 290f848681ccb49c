import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/buttons';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useNow } from '@/components/ui/useNow';
import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';
import { formatCountdown } from '@/lib/i18n/dates';
import { sizes } from '@/lib/theme/tokens';

const REFRESH_INTERVAL_MS = 500;

type Props = { durationMs: number; endsAt: number; onStop(): void };

export function CounterMoveTimer({ durationMs, endsAt, onStop }: Props) {
  const { haptics } = useServices();
  const remainingMs = endsAt - useNow(REFRESH_INTERVAL_MS, endsAt);
  const isFinished = remainingMs <= 0;
  const [wasFinishedAtMount] = useState(isFinished);

  useEffect(() => {
    if (!isFinished || wasFinishedAtMount) return;
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(t('foodNoise.counterMove.timerDone'));
  }, [isFinished, wasFinishedAtMount, haptics]);

  if (isFinished) {
    return (
      <Row role="status">
        <Icon name="checkmark-circle" />
        <AppText variant="rowTitle">{t('foodNoise.counterMove.timerDone')}</AppText>
      </Row>
    );
  }
  return (
    <Row gap="md">
      <ProgressRing size={sizes.touchTarget} thickness={5} progress={remainingMs / durationMs} />
      <Column fill>
        <AppText role="timer" variant="title">
          {formatCountdown(remainingMs)}
        </AppText>
      </Column>
      <TextButton label={t('foodNoise.counterMove.stopTimer')} align="center" onPress={onStop} />
    </Row>
  );
}
