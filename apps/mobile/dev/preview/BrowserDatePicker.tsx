import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/device';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      required
      onChange={({ target }) => {
        if (target.validity.valid) {
          props.onChange(target.value);
        }
      }}
      style={{ colorScheme: props.colorScheme, font: '17px Geist-Regular', padding: 12 }}
    />
  );
}
