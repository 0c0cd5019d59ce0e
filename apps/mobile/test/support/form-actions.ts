import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { enterText, pressButton, waitForSheetsToClose } from './actions';
import { DATE_PICKER_LABEL } from './test-device';

const openField = (label: string) => pressButton(new RegExp(`^${label}, `));

async function confirmSheet(): Promise<void> {
  await pressButton('Done');
  await waitForSheetsToClose();
}

/** Chooses `value` in a SelectField: on a wheel in a sheet on iOS, and in a dialog on Android. */
export async function selectOption(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') await openField(label);
  const picker = await waitFor(() => {
    const pickers = screen.UNSAFE_getAllByType(Picker);
    const match = pickers.filter(({ props }) => props.accessibilityLabel === label).at(-1);
    if (!match) throw new Error(`No picker has the label ${label}`);
    return match;
  });
  fireEvent(picker, 'valueChange', value);
  if (Platform.OS === 'ios') await confirmSheet();
}

export async function selectDate(label: string, date: string): Promise<void> {
  await openField(label);
  await enterText(DATE_PICKER_LABEL, date);
  if (Platform.OS === 'ios') await confirmSheet();
}
