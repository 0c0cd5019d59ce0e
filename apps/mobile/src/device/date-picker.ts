/** Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: string) => void;
  /** Android's dialog closed without a selection. */
  onDismiss: () => void;
}
