import { useController } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { toLocalDate, toStartOfDay } from '@/lib/core/model/localDate';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { t } from '@/lib/i18n';

import { type LocalTime, toInstant, toLocalTime } from './useFoodNoiseForm';

export function LogTimeField() {
  const { DatePicker } = useServices();
  const today = useToday();
  const { field, fieldState } = useController<{ time: LocalTime }, 'time'>({ name: 'time' });
  const { ref, value: time, onChange } = field;
  return (
    <Field error={fieldState.error?.message} focusRef={ref}>
      <Row wrap>
        <DatePicker
          label={t('common.date')}
          mode="date"
          value={toStartOfDay(time.date)}
          maximumDate={toStartOfDay(today)}
          onChange={(instant) => onChange({ ...time, date: toLocalDate(instant) })}
        />
        <DatePicker
          label={t('common.time')}
          mode="time"
          value={toInstant(time)}
          onChange={(instant) => onChange({ ...toLocalTime(instant), date: time.date })}
        />
      </Row>
    </Field>
  );
}
