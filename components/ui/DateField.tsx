import { type LocalDate, toLocalDate, toStartOfDay } from '@/lib/core/model/localDate';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { t } from '@/lib/i18n';
import { sizes } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { IconButton, TextButton, trailingIconStyle } from './buttons';
import { Field, type FieldProps, type FocusRef } from './Field';
import { Row } from './layout';

type Props = FieldProps & {
  value: LocalDate | null;
  minimumDate?: LocalDate;
  focusRef?: FocusRef;
  onChange(value: LocalDate): void;
  /** Makes the date optional. */
  onClear?(): void;
};

/** A date up to today, beside its label. */
export function DateField({
  label = t('common.date'),
  hint,
  error,
  value,
  minimumDate,
  focusRef,
  onChange,
  onClear,
}: Props) {
  const { DatePicker } = useServices();
  const today = useToday();
  return (
    <Field hint={hint} error={error} focusRef={focusRef}>
      <Row justify="space-between" wrap style={{ minHeight: sizes.touchTarget }}>
        <AppText variant="rowTitle">{label}</AppText>
        {value === null ? (
          <TextButton label={t('common.addDate')} align="center" onPress={() => onChange(today)} />
        ) : (
          <Row gap="none">
            <DatePicker
              label={label}
              mode="date"
              value={toStartOfDay(value)}
              minimumDate={minimumDate ? toStartOfDay(minimumDate) : undefined}
              maximumDate={toStartOfDay(today)}
              onChange={(date) => onChange(toLocalDate(date))}
            />
            {onClear && (
              <IconButton
                label={t('common.clearField', { label })}
                icon="close-circle"
                color="outline"
                size={sizes.icon}
                onPress={onClear}
                style={trailingIconStyle}
              />
            )}
          </Row>
        )}
      </Row>
    </Field>
  );
}
