import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { CONTROL_HEIGHT, createStyles, FONTS, SPACING, TYPOGRAPHY, useTheme } from '../../theme';
import { Button } from '../Button';
import type { Option } from '../options';
import { Sheet } from '../Sheet';
import { useSheet } from '../use-sheet';
import { Field, FieldBox, FieldButton, type FieldProps } from './Field';

const NO_SELECTION = '';

interface SelectControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder: string;
}

function renderItems(options: readonly Option<string>[]): ReactElement[] {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** The iOS picker is a wheel, so it opens in a sheet. */
function WheelSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
}: SelectControlProps<Value>): ReactElement {
  const styles = useStyles();
  const sheet = useSheet();
  const [wheelValue, setWheelValue] = useState<Value>();

  function openWheel(): void {
    setWheelValue(value ?? options[0]?.value);
    sheet.open();
  }

  function confirmWheel(): void {
    if (wheelValue !== undefined) onChange(wheelValue);
    sheet.close();
  }

  return (
    <>
      <FieldButton
        label={label}
        valueLabel={options.find((option) => option.value === value)?.label ?? null}
        placeholder={placeholder}
        icon={ChevronDown}
        onPress={openWheel}
      />
      <Sheet sheet={sheet} title={label} footer={<Button label="Done" onPress={confirmWheel} />}>
        <Picker
          accessibilityLabel={label}
          selectedValue={wheelValue}
          onValueChange={setWheelValue}
          itemStyle={styles.wheelItem}
        >
          {renderItems(options)}
        </Picker>
      </Sheet>
    </>
  );
}

function DialogSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
}: SelectControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const placeholderOptions = value === null ? [{ value: NO_SELECTION, label: placeholder }] : [];
  return (
    <Picker<Value | typeof NO_SELECTION>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? NO_SELECTION}
      onValueChange={(selectedValue) => {
        if (selectedValue !== NO_SELECTION) onChange(selectedValue);
      }}
      dropdownIconColor={colors.textSecondary}
      style={[styles.dropdown, value === null ? styles.placeholder : null]}
    >
      {renderItems([...placeholderOptions, ...options])}
    </Picker>
  );
}

export type SelectFieldProps<Value extends string> = FieldProps &
  Omit<SelectControlProps<Value>, 'placeholder'> & { placeholder?: string };

export function SelectField<Value extends string>({
  hint,
  error,
  placeholder = 'Choose',
  ...controlProps
}: SelectFieldProps<Value>): ReactElement {
  const SelectControl = Platform.OS === 'ios' ? WheelSelect : DialogSelect;
  return (
    <Field label={controlProps.label} hint={hint} error={error}>
      <FieldBox isInvalid={error !== undefined}>
        <SelectControl placeholder={placeholder} {...controlProps} />
      </FieldBox>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  wheelItem: { color: colors.text, fontFamily: FONTS.regular },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    marginHorizontal: SPACING.sm,
    borderWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  placeholder: { color: colors.textSecondary },
}));
