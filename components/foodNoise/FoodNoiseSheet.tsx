import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { FormInput } from '@/components/forms/controlledFields';
import { SaveBar } from '@/components/forms/SaveBar';
import { useDeleteWithUndo, useFormWrite } from '@/components/forms/useWrite';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { useCloseSheet } from '@/components/ui/useCloseSheet';
import { HUNGER_TYPES } from '@/lib/core/model/records';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { sizes } from '@/lib/theme/tokens';

import { IntensitySlider } from './IntensitySlider';
import { LogTimeField } from './LogTimeField';
import { TriggerPicker } from './TriggerPicker';
import { useFoodNoiseForm } from './useFoodNoiseForm';

const HUNGER_OPTIONS = HUNGER_TYPES.map((value) => ({
  value,
  label: t(`common.hungerType.${value}`),
}));

/**
 * A new log returns to Today from these routes. A reminder can open the sheet above any other,
 * such as a form or a running workout, which must stay open.
 */
const DISMISSIBLE_ROUTE_NAMES = ['(tabs)', 'food-noise-history', 'cravings'];

/** Route parameter: `id` edits that log. */
export function FoodNoiseSheet() {
  const params = useLocalSearchParams<{ id?: string }>();
  const store = useRecordStore();
  const showToast = useToast();
  const closeSheet = useCloseSheet();
  const navigation = useNavigation();
  const formWrite = useFormWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const [log] = useState(() =>
    store.state.getState().collections.foodNoiseLogs.find(({ id }) => id === params.id),
  );
  const [isTimeVisible, setIsTimeVisible] = useState(log !== undefined);
  const { form, saveLog } = useFoodNoiseForm(log);

  const submitLog = form.handleSubmit(async (values) => {
    if (!(await formWrite.runWrite(() => saveLog(values)))) return;
    const previousRouteName = navigation.getState()?.routes.at(-2)?.name ?? '';
    const isReturningToToday = !log && DISMISSIBLE_ROUTE_NAMES.includes(previousRouteName);
    const hasCounterMove =
      values.hungerType === 'physical' || values.triggerIds.length > 0 || values.trigger !== null;
    // The counter-move card confirms the save, and a toast would cover its buttons.
    if (isReturningToToday && hasCounterMove) {
      AccessibilityInfo.announceForAccessibility(t('foodNoise.counterMove.announcement'));
    } else {
      showToast({ message: t('common.saved') });
    }
    if (isReturningToToday) router.dismissTo('/');
    else closeSheet();
  });

  const timeButton = (
    <Touchable aria-label={t('foodNoise.changeTime')} onPress={() => setIsTimeVisible(true)}>
      <Row gap="xs">
        <AppText variant="label" color="action">
          {t('foodNoise.now')}
        </AppText>
        <Icon name="chevron-down" size={sizes.smallIcon} />
      </Row>
    </Touchable>
  );

  return (
    <FormSheet
      title={t('foodNoise.title')}
      trailing={!isTimeVisible && timeButton}
      isDirty={form.formState.isDirty}
      footer={
        <SaveBar
          formWrite={formWrite}
          onSave={submitLog}
          onDelete={log && (() => deleteWithUndo('foodNoiseLogs', log))}
        />
      }
    >
      <FormProvider {...form}>
        {isTimeVisible && <LogTimeField />}
        <Controller
          control={form.control}
          name="intensity"
          render={({ field, fieldState }) => (
            <IntensitySlider
              value={field.value ?? null}
              error={fieldState.error?.message}
              focusRef={field.ref}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={form.control}
          name="hungerType"
          render={({ field, fieldState }) => (
            <Field
              label={t('foodNoise.hunger.question')}
              hint={t(`foodNoise.hunger.${field.value ?? 'overview'}`)}
              error={fieldState.error?.message}
              focusRef={field.ref}
            >
              <SegmentedControl
                label={t('foodNoise.hunger.question')}
                options={HUNGER_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <TriggerPicker storedTriggerIds={log?.triggerIds ?? []} />
        <FormInput
          name="note"
          label={t('foodNoise.note')}
          isLabelHidden
          placeholder={t('foodNoise.notePlaceholder')}
          multiline
        />
      </FormProvider>
    </FormSheet>
  );
}
