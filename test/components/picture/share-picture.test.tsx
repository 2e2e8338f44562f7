import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { files } from '@/lib/platform/device/files';
import { pictureExporter } from '@/lib/platform/device/picture-exporter';
import { deferResult, NATIVE_ERRORS } from '@/test/support/native-modules';
import { buildAnswer, buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const BIRTH_DETAILS = /1990|06:30|Delhi/;
const FAILURE_MESSAGE = /The picture could not be made/;

beforeEach(() => {
  shareAsync.mockReset();
  captureRef.mockResolvedValue(btoa('pixels'));
});

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

async function openPreview(subject) {
  const name = new RegExp(`^Share as a picture: ${subject}`);
  fireEvent.press(await screen.findByRole('button', { name }));
  return within(await screen.findByTestId('picture'));
}

function renderChart(overrides) {
  return renderApp('/', {
    records: { profile: [buildProfile(overrides)] },
    services: { pictureExporter },
  });
}

function addBirthDetails() {
  fireEvent(screen.getByLabelText('Add birth date, time and place'), 'valueChange', true);
}

describe('the picture of a chart', () => {
  test('has no birth details until they are added', async () => {
    await renderChart();
    const picture = await openPreview('Birth chart');
    expect(picture.queryByText(BIRTH_DETAILS)).toBeNull();

    addBirthDetails();

    expect(picture.getByText(/15 Jun 1990, 06:30.+Delhi/)).toBeOnTheScreen();
  });

  test('has no birth details when its preview is opened again', async () => {
    await renderChart();
    await openPreview('Birth chart');
    addBirthDetails();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    const picture = await openPreview('Birth chart');

    expect(picture.queryByText(BIRTH_DETAILS)).toBeNull();
  });

  test('has uncertainty marks and no diagram when the birth time is unknown', async () => {
    await renderChart({ timeCertainty: 'unknown', birthTime: null });

    const picture = await openPreview('Birth chart');

    expect(picture.queryByTestId('chart-diagram')).toBeNull();
    expect(picture.getAllByText('?')).not.toHaveLength(0);
  });

  test('ignores the phone’s text size', async () => {
    await renderChart();

    const picture = await openPreview('Birth chart');

    expect(picture.getByText('Asha')).toHaveProp('allowFontScaling', false);
  });
});

describe('Share picture', () => {
  async function pressShare() {
    await renderChart();
    await openPreview('Birth chart');
    fireEvent.press(screen.getByRole('button', { name: 'Share picture' }));
  }

  test('shares the capture as a PNG whose file name omits the profile’s name', async () => {
    await pressShare();

    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    expect(getSharedFile().name).toBe('Taravali-Birth-chart.png');
    expect(getSharedFile().textSync()).toBe('pixels');
    expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'image/png' });
  });

  test.each([
    ['capture', captureRef],
    ['share', shareAsync],
  ])('reports a failed %s inside the sheet', async (operation, nativeFunction) => {
    nativeFunction.mockRejectedValue(NATIVE_ERRORS[operation]);

    await pressShare();

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('returns to the preview with no message when the share is cancelled', async () => {
    const dismissSheet = deferResult(shareAsync);
    await pressShare();
    await screen.findByRole('button', { name: 'Share picture', busy: true });

    dismissSheet();

    await screen.findByRole('button', { name: 'Share picture', busy: false });
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });
});

describe('a shared file', () => {
  async function shareCapture(content) {
    captureRef.mockResolvedValue(btoa(content));
    await pictureExporter.sharePicture({ view: {}, fileName: 'chart.png' });
    return getSharedFile();
  }

  test('is not overwritten by a second picture with the same name', async () => {
    const firstFile = await shareCapture('without birth details');

    await shareCapture('with birth details');

    expect(await firstFile.text()).toBe('without birth details');
  });

  test('is deleted by deleteCachedFiles', async () => {
    const sharedFile = await shareCapture('pixels');

    await files.deleteCachedFiles();

    expect(sharedFile.exists).toBe(false);
  });
});

describe('the picture of a possible passage', () => {
  const refId = '/interpretation/sun-in-aries?possible=1';
  const answer = buildAnswer({ refId });

  beforeEach(async () => {
    await renderApp(refId, { records: { answer: [answer] } });
    await screen.findByText(answer.text);
  });

  test('keeps its uncertainty and the Editorial label', async () => {
    const picture = await openPreview('Possibly');

    expect(picture.getByText('Possibly Sun in Aries')).toBeOnTheScreen();
    expect(picture.getByText('Editorial')).toBeOnTheScreen();
  });

  test('omits the user’s answer', async () => {
    const picture = await openPreview('Possibly');

    expect(picture.queryByText(answer.text)).toBeNull();
  });
});
