import { router } from 'expo-router';
import { z } from 'zod';

import { useWrite } from '@/components/forms/useWrite';
import { Notice } from '@/components/ui/Notice';
import { isGoalImplausible } from '@/lib/core/insights/plausibility';
import { formatMeasurement } from '@/lib/core/model/units';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import { useCurrentGoal, useDeviceValue, useProfile } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

const confirmedGoalKgValue = defineDeviceValue('confirmedGoalKg', z.number().nullable(), null);

/** Asks about a goal that is far from `weightKg`, until the user changes it or dismisses the question. */
export function GoalQuestion({ weightKg }: { weightKg: number }) {
  const { unit } = useProfile();
  const goalKg = useCurrentGoal().weightKg;
  const runWrite = useWrite();
  const [confirmedGoalKg, setConfirmedGoalKg] = useDeviceValue(confirmedGoalKgValue);
  if (goalKg === confirmedGoalKg || !isGoalImplausible(goalKg, weightKg)) return null;
  return (
    <Notice
      icon="help-circle-outline"
      title={t('today.goalQuestion.title', { value: formatMeasurement('weight', goalKg, unit) })}
      message={t('today.goalQuestion.message')}
      action={{ label: t('today.goalQuestion.action'), onPress: () => router.navigate('/goal') }}
      onDismiss={() => runWrite(() => setConfirmedGoalKg(goalKg))}
    />
  );
}
