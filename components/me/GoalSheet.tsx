import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { EditSheet } from '@/components/forms/EditSheet';
import { toFieldText } from '@/components/forms/fieldSchemas';
import { createGoalSchema, GoalFields } from '@/components/setup/GoalFields';
import { ToleranceFields } from '@/components/setup/ToleranceFields';
import { HintText } from '@/components/ui/AppText';
import { useMetricStatus } from '@/components/zone/useMetricStatus';
import { PROFILE_ID } from '@/lib/core/model/records';
import { useToday } from '@/lib/core/services/today';
import { useCurrentGoal, useProfile, useRecordStore } from '@/lib/core/store/hooks';
import { changeGoal } from '@/lib/core/store/planChanges';
import { t } from '@/lib/i18n';

export function GoalSheet() {
  const store = useRecordStore();
  const today = useToday();
  const { unit, startingWeightKg } = useProfile();
  const goal = useCurrentGoal();
  const latestWeightKg = useMetricStatus('weight')?.representativeValue;
  const schema = createGoalSchema(unit, { goalWeightKg: goal.weightKg, startingWeightKg });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      goalWeight: toFieldText('weight', goal.weightKg, unit),
      startingWeight: toFieldText('weight', startingWeightKg, unit),
      greenPct: goal.greenPct,
      yellowPct: goal.yellowPct,
    },
  });

  const saveGoal = async ({
    goalWeight,
    startingWeight,
    ...tolerance
  }: z.output<typeof schema>): Promise<void> => {
    await changeGoal(store, today, { weightKg: goalWeight, ...tolerance });
    await store.patchRecord('profiles', PROFILE_ID, { startingWeightKg: startingWeight });
  };

  return (
    <EditSheet title={t('me.goal')} form={form} onSave={saveGoal}>
      <HintText>{t('me.goalNote')}</HintText>
      <GoalFields unit={unit} latestWeightKg={latestWeightKg} />
      <ToleranceFields unit={unit} />
    </EditSheet>
  );
}
