import { useController } from 'react-hook-form';

import { AppText, HintText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { t } from '@/lib/i18n';

const RATINGS = [1, 2, 3, 4, 5] as const;
type RatingName = 'mood' | 'hunger' | 'fullness';

export function describeRating(name: RatingName, value: number): string {
  return t(`checkIn.${name}.level${value as (typeof RATINGS)[number]}`);
}

export function RatingField({ name }: { name: RatingName }) {
  const { field, fieldState } = useController({ name });
  const { ref, value: rating, onChange } = field;
  const label = t(`checkIn.${name}.label`);
  const options = RATINGS.map((value) => ({
    value,
    label: String(value),
    spokenLabel: t('checkIn.ratingOption', {
      label,
      value,
      description: describeRating(name, value),
    }),
  }));
  const description = rating
    ? describeRating(name, rating)
    : t('checkIn.ratingRange', {
        lowest: describeRating(name, 1),
        highest: describeRating(name, 5).toLowerCase(),
      });
  return (
    <Field error={fieldState.error?.message} focusRef={ref}>
      <Row justify="space-between" wrap>
        <AppText variant="rowTitle">{label}</AppText>
        <HintText>{description}</HintText>
      </Row>
      <SegmentedControl label={label} options={options} value={rating} onChange={onChange} />
    </Field>
  );
}
