import { formatDate, toLocalCalendarDate } from '@worthrobe/valuation';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDevice } from '../../device';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { useSheet } from '../use-sheet';
import { Field, FieldBox, FieldButton, type FieldProps } from './Field';

/** Dates are `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (date: string | null) => void;
  minimumDate?: string;
  maximumDate?: string;
  isClearable?: boolean;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  isClearable = false,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDevice();
  const { colors, colorScheme } = useTheme();
  const sheet = useSheet();
  const [calendarDate, setCalendarDate] = useState('');

  function openPicker(): void {
    setCalendarDate(value ?? toLocalCalendarDate(new Date()));
    sheet.open();
  }

  function confirmDate(date: string): void {
    sheet.close();
    onChange(date);
  }

  const pickerProps = {
    value: calendarDate,
    minimumDate,
    maximumDate,
    colorScheme,
    accentColor: colors.accent,
    onDismiss: sheet.close,
  };

  // Android's picker is a dialog with its own buttons; the iOS calendar needs a sheet.
  const dialog = sheet.isOpen ? <DatePicker {...pickerProps} onChange={confirmDate} /> : null;
  const calendar = (
    <Sheet
      sheet={sheet}
      title={fieldProps.label}
      footer={<Button label="Done" onPress={() => confirmDate(calendarDate)} />}
    >
      <DatePicker {...pickerProps} onChange={setCalendarDate} />
    </Sheet>
  );

  return (
    <Field {...fieldProps}>
      <FieldBox isInvalid={fieldProps.error !== undefined}>
        <FieldButton
          label={fieldProps.label}
          valueLabel={value === null ? null : formatDate(value)}
          placeholder={placeholder}
          icon={Calendar}
          onPress={openPicker}
        />
        {isClearable && value !== null ? (
          <IconButton
            icon={X}
            label={`Clear ${fieldProps.label.toLowerCase()}`}
            variant="plain"
            onPress={() => onChange(null)}
          />
        ) : null}
        {Platform.OS === 'android' ? dialog : calendar}
      </FieldBox>
    </Field>
  );
}
