import { useController } from 'react-hook-form';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { BUILT_IN_TRIGGERS } from '@/lib/content/triggers';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { TriggerFields } from './TriggerFields';

/** Chips for the form's `triggerIds`. An archived trigger shows only if it is in `storedTriggerIds`. */
export function TriggerPicker({ storedTriggerIds }: { storedTriggerIds: readonly string[] }) {
  const { field } = useController<{ triggerIds: string[] }, 'triggerIds'>({ name: 'triggerIds' });
  const { field: newTriggerField } = useController({ name: 'trigger' });
  const customTriggers = useRecords('customTriggers').filter(
    ({ id, isArchived }) => !isArchived || storedTriggerIds.includes(id),
  );
  const selectedIds = field.value;
  const isAddingTrigger = newTriggerField.value !== null;

  const toggleTrigger = (id: string): void =>
    field.onChange(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );

  return (
    <>
      <Field label={t('foodNoise.triggerQuestion')}>
        <Row wrap>
          {[...BUILT_IN_TRIGGERS, ...customTriggers].map(({ id, label }) => (
            <ChoiceChip
              key={id}
              label={label}
              isSelected={selectedIds.includes(id)}
              onPress={() => toggleTrigger(id)}
            />
          ))}
          <ChoiceChip
            label={t('foodNoise.addOwn')}
            isSelected={isAddingTrigger}
            onPress={() =>
              newTriggerField.onChange(isAddingTrigger ? null : { label: '', counterMove: '' })
            }
          />
        </Row>
      </Field>
      {isAddingTrigger && <TriggerFields autoFocus />}
    </>
  );
}
