import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pdfExporter } from '@/lib/platform/device/pdf-exporter';
import { deferResult, NATIVE_ERRORS } from '@/test/support/native-modules';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

// expo-file-system ships an in-memory mock; these two packages ship none.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<head></head><p>First</p>', fileName: 'chart.pdf' };

beforeEach(() => {
  shareAsync.mockReset();
  // As in Expo Go on Android, `uri` cannot be read.
  printToFileAsync.mockReset().mockImplementation(async ({ html, base64 }) => ({
    uri: 'file:///unscoped-cache/Print/printed.pdf',
    numberOfPages: 1,
    base64: base64 ? Buffer.from(html).toString('base64') : undefined,
  }));
});

async function openChart(overrides = {}, settings = {}) {
  const profile = buildProfile(overrides);
  await renderApp('/', {
    records: { profile: [profile] },
    settings: { activeProfileId: profile.id, ...settings },
    services: { pdfExporter },
  });
}

async function pressExport(overrides, settings) {
  await openChart(overrides, settings);
  fireEvent.press(await screen.findByLabelText('Export PDF'));
}

function readSharedFile() {
  return new File(shareAsync.mock.lastCall[0]).text();
}

test('acceptance check 10: Export PDF shares a file with the details table', async () => {
  await pressExport();

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}exports/Asha-birth-chart.pdf`, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    }),
  );
  expect(await readSharedFile()).toMatch(/<table>.*Moon.*Aquarius.*Shatabhisha.*<\/table>/s);
});

test('Study shares the full report', async () => {
  await renderApp('/study', { records: { profile: [buildProfile()] }, services: { pdfExporter } });

  fireEvent.press(await screen.findByText('Full report'));

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await readSharedFile()).toContain('<h2>Shadbala</h2>');
});

// The Swiss Ephemeris fixtures put Rahu at 269.1443° (mean) and 268.0890° (true) for this birth,
// and Raman's ayanamsa 1.4463° below Lahiri's.
test.each([
  ['lahiri', 'mean', /Rahu Sagittarius 29°08′.*Ayanamsa Lahiri.*Mean node/],
  ['lahiri', 'true', /Rahu Sagittarius 28°05′.*Ayanamsa Lahiri.*True node/],
  ['raman', 'mean', /Rahu Capricorn 0°35′.*Ayanamsa Raman.*Mean node/],
])('the PDF follows the %s ayanamsa and the %s node', async (ayanamsa, node, expectedText) => {
  await pressExport({ birthDate: '1991-04-29', birthTime: '06:07' }, { ayanamsa, node });

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const text = (await readSharedFile()).replace(/(<[^>]+>|\s)+/g, ' ');
  expect(text).toMatch(expectedText);
});

test.each([
  ['print', printToFileAsync],
  ['share', shareAsync],
])('a failure to %s shows a message', async (operation, nativeFunction) => {
  nativeFunction.mockRejectedValue(NATIVE_ERRORS[operation]);

  await pressExport();

  expect(await screen.findByText(/The PDF could not be created/)).toBeVisible();
});

test('a cancelled share frees the button and shows no message', async () => {
  // On both platforms, shareAsync resolves with no value when the sheet is dismissed.
  const dismissSheet = deferResult(shareAsync);
  await pressExport();
  await waitFor(() => expect(screen.getByLabelText('Export PDF')).toBeBusy());

  dismissSheet();

  await waitFor(() => expect(screen.getByLabelText('Export PDF')).not.toBeBusy());
  expect(screen.queryByText(/The PDF could not be created/)).toBeNull();
});

test('margins come from the option on iOS and from CSS on Android, never both', async () => {
  await pdfExporter.sharePdf(DOCUMENT);

  const [{ html, margins }] = printToFileAsync.mock.lastCall;
  expect({ margins, hasPageRule: html.includes('@page') }).toEqual(
    Platform.select({
      ios: { margins: { top: 40, right: 40, bottom: 40, left: 40 }, hasPageRule: false },
      android: { margins: undefined, hasPageRule: true },
    }),
  );
});

test('a second export replaces the file of the same name', async () => {
  await pdfExporter.sharePdf(DOCUMENT);

  await pdfExporter.sharePdf({ ...DOCUMENT, html: '<p>Second</p>' });

  expect(await readSharedFile()).toBe('<p>Second</p>');
});

test('a Devanagari file name is percent-encoded once in the shared URI', async () => {
  await pdfExporter.sharePdf({ ...DOCUMENT, fileName: 'आरव.pdf' });

  expect(shareAsync.mock.lastCall[0]).toBe(`${Paths.cache.uri}exports/${encodeURI('आरव.pdf')}`);
});
