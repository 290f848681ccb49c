import DateTimePicker from '@react-native-community/datetimepicker';

import { usePalette } from '@/lib/theme/palette';

export type DatePickerProps = {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
};

export function DeviceDatePicker({ label, onChange, ...pickerProps }: DatePickerProps) {
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accentColor={usePalette().action}
      accessibilityLabel={label}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
