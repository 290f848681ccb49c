import { z } from 'zod';

import { FormInput } from '@/components/forms/controlledFields';
import { createTextSchema } from '@/components/forms/fieldSchemas';
import { BUILT_IN_TRIGGERS } from '@/lib/content/triggers';
import { type CustomTrigger, MAX_NOTE_LENGTH } from '@/lib/core/model/records';
import { t } from '@/lib/i18n';

const MAX_LABEL_LENGTH = 30;

/** Validates the custom trigger with `id`, whose label must differ from all other labels. */
export function createTriggerSchema(id: string, customTriggers: readonly CustomTrigger[]) {
  const otherLabels = [...BUILT_IN_TRIGGERS, ...customTriggers]
    .filter((trigger) => trigger.id !== id)
    .map(({ label }) => label.toLowerCase());
  return z.object({
    label: createTextSchema(MAX_LABEL_LENGTH)
      .min(1, t('foodNoise.triggers.nameRequired'))
      .refine(
        (label) => !otherLabels.includes(label.toLowerCase()),
        t('foodNoise.triggers.nameTaken'),
      ),
    counterMove: createTextSchema(MAX_NOTE_LENGTH).min(1, t('foodNoise.triggers.planRequired')),
  });
}

/** The fields of a form's `trigger` object. */
export function TriggerFields({ autoFocus }: { autoFocus?: boolean }) {
  return (
    <>
      <FormInput
        name="trigger.label"
        label={t('foodNoise.triggers.name')}
        placeholder={t('foodNoise.triggers.namePlaceholder')}
        autoFocus={autoFocus}
      />
      <FormInput
        name="trigger.counterMove"
        label={t('foodNoise.triggers.plan')}
        placeholder={t('foodNoise.triggers.planPlaceholder')}
        hint={t('foodNoise.triggers.planHint')}
        multiline
      />
    </>
  );
}
