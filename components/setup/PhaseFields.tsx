import { useController } from 'react-hook-form';
import { z } from 'zod';

import { FormDateField } from '@/components/forms/controlledFields';
import { createPastDateSchema } from '@/components/forms/fieldSchemas';
import { Field } from '@/components/ui/Field';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { ChoiceRow } from '@/components/ui/rows';
import type { LocalDate } from '@/lib/core/model/localDate';
import { type Phase, PHASES } from '@/lib/core/model/records';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

export const PHASE_ICONS: Record<Phase, IconName> = {
  starting: 'flag-outline',
  tapering: 'trending-down-outline',
  stopped: 'pause-circle-outline',
  maintaining: 'boat-outline',
};

/** `previousPhaseDate` is the start of the phase before the current one, if there is one. */
export function createPhaseSchema(today: LocalDate, previousPhaseDate = '') {
  return z.object({
    phase: z.enum(PHASES, t('onboarding.phase.required')),
    phaseDate: createPastDateSchema(today).refine((date) => date > previousPhaseDate, {
      error: () => t('onboarding.phase.tooEarly', { date: formatFullDate(previousPhaseDate) }),
    }),
  });
}

export function PhaseFields({ onPhaseChange }: { onPhaseChange?(phase: Phase): void }) {
  const { field, fieldState } = useController({ name: 'phase' });
  const { ref, value, onChange } = field;
  return (
    <>
      <Field
        hint={t('onboarding.phase.microdosing')}
        error={fieldState.error?.message}
        focusRef={ref}
      >
        <Column role="radiogroup" aria-label={t('me.phase')}>
          {PHASES.map((phase) => (
            <ChoiceRow
              key={phase}
              role="radio"
              icon={PHASE_ICONS[phase]}
              title={t(`common.phase.${phase}`)}
              subtitle={t(`onboarding.phase.description.${phase}`)}
              isSelected={value === phase}
              onPress={() => {
                onChange(phase);
                onPhaseChange?.(phase);
              }}
            />
          ))}
        </Column>
      </Field>
      <FormDateField name="phaseDate" label={t('onboarding.phase.startDate')} />
    </>
  );
}
