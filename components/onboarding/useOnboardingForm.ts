import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { createGoalSchema } from '@/components/setup/GoalFields';
import { createMedicationSchema } from '@/components/setup/MedicationFields';
import { createPhaseSchema } from '@/components/setup/PhaseFields';
import { DEFAULT_TOLERANCE } from '@/components/setup/ToleranceFields';
import { CONSENT_VERSION } from '@/lib/core/model/consent';
import { PROFILE_ID } from '@/lib/core/model/records';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { useRecordStore } from '@/lib/core/store/hooks';
import { changePhase } from '@/lib/core/store/planChanges';

export function useOnboardingForm() {
  const store = useRecordStore();
  const today = useToday();
  const { clock, localeUnit } = useServices();
  const [unit, setUnit] = useState(localeUnit);

  const schema = createPhaseSchema(today)
    .and(createMedicationSchema(today))
    .and(createGoalSchema(unit));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      phaseDate: today,
      medication: null,
      isTakingMedication: null,
      treatmentStartDate: null,
      treatmentEndDate: null,
      goalWeight: '',
      startingWeight: '',
      ...DEFAULT_TOLERANCE,
    },
  });

  /** The profile is written last: until it exists, a relaunch starts onboarding again. */
  const saveAnswers = async (values: z.output<typeof schema>): Promise<void> => {
    const { phase, phaseDate, goalWeight, startingWeight, greenPct, yellowPct, ...medication } =
      values;
    const now = clock.now();
    await changePhase(store, phase, phaseDate);
    await store.saveRecord('goals', {
      id: today,
      date: today,
      weightKg: goalWeight,
      greenPct,
      yellowPct,
      waistBaselineDate: today,
    });
    await store.saveRecord('profiles', {
      ...medication,
      id: PROFILE_ID,
      unit,
      startingWeightKg: startingWeight,
      isWeightTrackingPaused: false,
      ageConfirmed: true,
      consentVersion: CONSENT_VERSION,
      consentedAt: now,
      createdAt: now,
    });
  };

  return { form, unit, setUnit, saveAnswers };
}
