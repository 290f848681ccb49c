import { router, useLocalSearchParams } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { AppText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { FormSheet } from '@/components/ui/FormSheet';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { EXERCISES, isExerciseId } from '@/lib/content/exercises';
import { t } from '@/lib/i18n';

import { ExerciseDemo } from './ExerciseDemo';

/** Leaves room for the steps without scrolling at the default text size. */
const DEMO_HEIGHT_FRACTION = 0.32;

/** Route parameter: `id` of the exercise. */
export function ExerciseSheet() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { height } = useWindowDimensions();
  if (!isExerciseId(id)) return <NotFoundScreen />;
  const { name, steps, easierVariant } = EXERCISES[id];
  return (
    <FormSheet
      title={name}
      footer={<AppButton label={t('common.done')} variant="tonal" onPress={router.back} />}
    >
      <ExerciseDemo exerciseId={id} size={Math.round(height * DEMO_HEIGHT_FRACTION)} />
      <Column gap="sm">
        {steps.map((step, index) => (
          <Row key={step} gap="md" align="baseline" accessible>
            <AppText variant="rowTitle" color="action">
              {index + 1}
            </AppText>
            <Column fill>
              <AppText>{step}</AppText>
            </Column>
          </Row>
        ))}
      </Column>
      <Notice title={t('workouts.exercise.easier')} message={easierVariant} />
    </FormSheet>
  );
}
