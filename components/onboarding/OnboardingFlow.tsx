import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useFormWrite } from '@/components/forms/useWrite';
import { GoalFields, UnitPicker } from '@/components/setup/GoalFields';
import { MedicationFields } from '@/components/setup/MedicationFields';
import { PhaseFields } from '@/components/setup/PhaseFields';
import { ToleranceFields } from '@/components/setup/ToleranceFields';
import { AppButton, IconButton } from '@/components/ui/buttons';
import { ErrorText } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { IS_TAKING_MEDICATION_BY_PHASE } from '@/lib/core/model/medication';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

import { OnboardingPage } from './OnboardingPage';
import { useOnboardingForm } from './useOnboardingForm';
import { WelcomeStep } from './WelcomeStep';

const STEPS = [
  { name: 'phase', fieldNames: ['phase', 'phaseDate'] },
  { name: 'medication', fieldNames: ['treatmentStartDate', 'treatmentEndDate'] },
  { name: 'goal', fieldNames: ['goalWeight', 'startingWeight'] },
  { name: 'tolerance', fieldNames: [] },
] as const;

const WELCOME_INDEX = -1;

function StepHeader({ stepIndex, onBack }: { stepIndex: number; onBack(): void }) {
  const palette = usePalette();
  return (
    <Row style={styles.header}>
      <IconButton label={t('common.back')} icon="chevron-back" onPress={onBack} />
      <Row
        fill
        gap="xs"
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, total: STEPS.length })}
      >
        {STEPS.map(({ name }, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? palette.action : palette.divider },
            ]}
          />
        ))}
      </Row>
    </Row>
  );
}

/** One question per step, and one save at the end. */
export function OnboardingFlow() {
  const { form, unit, setUnit, saveAnswers } = useOnboardingForm();
  const formWrite = useFormWrite();
  const [stepIndex, setStepIndex] = useState(WELCOME_INDEX);
  const [hasConsented, setHasConsented] = useState(false);

  const step = STEPS[stepIndex];
  if (!step) {
    const acceptTerms = (): void => {
      setHasConsented(true);
      setStepIndex(0);
    };
    return <WelcomeStep hasConsented={hasConsented} onContinue={acceptTerms} />;
  }

  const isLastStep = stepIndex === STEPS.length - 1;
  const finishOnboarding = form.handleSubmit((values) =>
    formWrite.runWrite(() => saveAnswers(values)),
  );
  const showNextStep = async (): Promise<void> => {
    // A submit, unlike `trigger`, makes the form revalidate each field as it changes.
    await form.handleSubmit(() => undefined)();
    if (step.fieldNames.some((name) => form.getFieldState(name).invalid)) return;
    form.reset(undefined, { keepValues: true });
    setStepIndex(stepIndex + 1);
  };
  const changeUnit = (nextUnit: typeof unit): void => {
    setUnit(nextUnit);
    form.clearErrors();
  };

  return (
    <FormProvider {...form}>
      <OnboardingPage
        key={step.name}
        header={<StepHeader stepIndex={stepIndex} onBack={() => setStepIndex(stepIndex - 1)} />}
        title={t(`onboarding.${step.name}.title`)}
        subtitle={t(`onboarding.${step.name}.subtitle`)}
        footer={
          <>
            <ErrorText message={formWrite.errorMessage} />
            <AppButton
              label={t(isLastStep ? 'onboarding.finish' : 'common.continue')}
              isBusy={formWrite.isWriting}
              onPress={isLastStep ? finishOnboarding : showNextStep}
            />
          </>
        }
      >
        {step.name === 'phase' && (
          <PhaseFields
            onPhaseChange={(phase) =>
              form.setValue('isTakingMedication', IS_TAKING_MEDICATION_BY_PHASE[phase])
            }
          />
        )}
        {step.name === 'medication' && <MedicationFields />}
        {step.name === 'goal' && (
          <>
            <UnitPicker value={unit} onChange={changeUnit} />
            <GoalFields unit={unit} />
          </>
        )}
        {step.name === 'tolerance' && <ToleranceFields unit={unit} />}
      </OnboardingPage>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.sm, paddingRight: spacing.gutter, paddingTop: spacing.sm },
  segment: { flex: 1, height: 4, borderRadius: radii.pill },
});
