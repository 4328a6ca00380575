import type { ReactElement } from 'react';

import { isIsoDate } from '@/domain/dates';
import type { DatePicker, InlineDatePickerProps } from '@/platform/datePicker/types';
import { fontFamilies, radii, spacing, useTheme } from '@/theme';

/** The browser's date input stands in for the phone's calendar. */
function DateInput({ value, onChange, locale }: InlineDatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="date"
      aria-label="Date"
      lang={locale}
      defaultValue={value}
      onChange={(event) => isIsoDate(event.target.value) && onChange(event.target.value)}
      style={{
        padding: spacing.lg,
        fontSize: 18,
        fontFamily: fontFamilies.medium,
        color: colors.heading,
        colorScheme: isDark ? 'dark' : 'light',
        backgroundColor: colors.card,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: radii.control,
      }}
    />
  );
}

export function createPreviewDatePicker(): DatePicker {
  return { presentation: 'inline', Calendar: DateInput };
}
