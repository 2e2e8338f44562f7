import { fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

// Example 118 of worked-examples.json: in 2000, Muntha is in Taurus.
const BIRTH = { birthDate: '1967-03-08', birthTime: '17:40', latitude: 26.3, longitude: 73.07 };

async function submitYear(text) {
  await renderApp('/annual-chart', { records: { profile: [buildProfile(BIRTH)] } });
  fireEvent.press(await screen.findByLabelText(/^Choose a year, now/));
  fireEvent.changeText(await screen.findByLabelText('Year of the birthday'), text);
  fireEvent.press(screen.getByLabelText('Show this year'));
}

test('a year typed in Devanagari digits shows its Muntha', async () => {
  await submitYear('२०००');
  expect(await screen.findByLabelText(/^Taurus\. Muntha:/)).toBeOnTheScreen();
});

test('a year before the birth is refused', async () => {
  await submitYear('1966');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a year from 1967 to 2100/);
});

test('the year of birth has no previous year', async () => {
  await submitYear('1967');
  expect(await screen.findByLabelText('Previous year')).toBeDisabled();
});
