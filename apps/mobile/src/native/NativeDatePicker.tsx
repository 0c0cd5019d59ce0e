import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../device';

/** Both pickers work in the phone's time zone. Noon exists on every day, unlike midnight. */
function parseLocalDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

function formatLocalDate(date: Date): string {
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toISOString().slice(0, 10);
}

interface SharedOptions {
  mode: 'date';
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, date: Date) => void;
}

function getSharedOptions({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): SharedOptions {
  return {
    mode: 'date',
    value: parseLocalDate(value),
    minimumDate: minimumDate === undefined ? undefined : parseLocalDate(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : parseLocalDate(maximumDate),
    onValueChange: (_event, date) => onChange(formatLocalDate(date)),
  };
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getSharedOptions(props)}
      display="inline"
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
    />
  );
}

/** Opens the dialog once: the library's component would reset the selection on each render. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...getSharedOptions(props), onDismiss: props.onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
