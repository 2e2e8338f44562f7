import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

/** `month` is "1" to "12". On iOS the picker is inside a sheet. */
async function selectMonth(month) {
  if (Platform.OS === 'ios') await pressButton('Month');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', month);
  if (Platform.OS === 'ios') await pressButton('Done');
}

export async function enterNameAndBirthTime() {
  await enterText('Name', 'Asha');
  await enterText('Day', '15');
  await selectMonth('6');
  await enterText('Year', '1990');
  await enterText('Birth time', '6:30');
}

/** Reveals the manual fields of a form that has no place yet. `text` may be a coordinate pair. */
export async function enterCoordinates(text) {
  await pressButton('Enter coordinates manually');
  await enterText('Latitude', text);
}
