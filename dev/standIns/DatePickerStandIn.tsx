import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';

import { BareInput } from '@/components/ui/LabeledInput';
import type { DatePickerProps } from '@/lib/core/services/datePicker';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes } from '@/lib/theme/tokens';

const PATTERNS = { date: 'd MMM yyyy', time: 'h:mm aaa' };
const WIDTHS = { date: 128, time: 104 };

/** Looks like the compact iOS picker, and takes typed text such as '9 Jan 2027' or '9:05 pm'. */
export function DatePickerStandIn({ label, mode, value, onChange }: DatePickerProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const handleText = (text: string): void => {
    setTypedText(text);
    const date = parse(text, PATTERNS[mode], value);
    if (isValid(date) && date.getFullYear() > 1900) onChange(date);
  };
  return (
    <BareInput
      aria-label={label}
      value={typedText ?? format(value, PATTERNS[mode])}
      onChangeText={handleText}
      onBlur={() => setTypedText(null)}
      style={{
        width: WIDTHS[mode],
        height: sizes.touchTarget,
        textAlign: 'center',
        borderRadius: radii.input,
        backgroundColor: usePalette().inputFill,
      }}
    />
  );
}
