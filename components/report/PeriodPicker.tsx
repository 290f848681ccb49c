import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type LocalDate, shiftDate } from '@/lib/core/model/localDate';
import type { DateRange } from '@/lib/core/report/reportData';
import { t } from '@/lib/i18n';

/** A count of days that ends today, or a custom range. */
export type ReportPeriod = number | DateRange;

const PRESET_DAY_COUNTS = [30, 90, 180];

export function toDateRange(period: ReportPeriod, today: LocalDate): DateRange {
  if (typeof period !== 'number') return period;
  return { startDate: shiftDate(today, 1 - period), endDate: today };
}

type Props = { period: ReportPeriod; range: DateRange; onChange(period: ReportPeriod): void };

/** Moving one end of a custom range past the other moves both, so the range is always valid. */
export function PeriodPicker({ period, range, onChange }: Props) {
  const { startDate, endDate } = range;
  const isCustom = typeof period !== 'number';
  const options = [
    ...PRESET_DAY_COUNTS.map((count) => ({ value: count, label: t('report.dayCount', { count }) })),
    { value: 'custom' as const, label: t('report.customPeriod') },
  ];
  return (
    <Column gap="sm">
      <SegmentedControl<number | 'custom'>
        label={t('report.period')}
        options={options}
        value={isCustom ? 'custom' : period}
        onChange={(value) => onChange(value === 'custom' ? range : value)}
      />
      {isCustom && (
        <>
          <DateField
            label={t('report.from')}
            value={startDate}
            onChange={(date) =>
              onChange({ startDate: date, endDate: date > endDate ? date : endDate })
            }
          />
          <DateField
            label={t('report.to')}
            value={endDate}
            onChange={(date) =>
              onChange({ startDate: date < startDate ? date : startDate, endDate: date })
            }
          />
        </>
      )}
    </Column>
  );
}
