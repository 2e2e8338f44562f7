import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildAnswer, buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const BIRTH_DETAILS = /1990|06:30|Delhi/;

async function openPreview(subject) {
  const name = new RegExp(`^Share as a picture: ${subject}`);
  fireEvent.press(await screen.findByRole('button', { name }));
  return within(await screen.findByTestId('picture'));
}

function renderChart(overrides) {
  return renderApp('/', { records: { profile: [buildProfile(overrides)] } });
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

  test('is shared under a file name that omits the profile’s name', async () => {
    const { pictureExporter } = await renderChart();
    await openPreview('Birth chart');

    fireEvent.press(screen.getByRole('button', { name: 'Share picture' }));

    await waitFor(() => expect(pictureExporter.sharePicture).toHaveBeenCalledTimes(1));
    expect(pictureExporter.sharePicture.mock.lastCall[0].fileName).toBe('Taravali-Birth-chart.png');
  });

  test('reports a failed capture inside the sheet', async () => {
    const { pictureExporter } = await renderChart();
    pictureExporter.sharePicture.mockRejectedValue(new Error('ENOSPC'));
    await openPreview('Birth chart');

    fireEvent.press(screen.getByRole('button', { name: 'Share picture' }));

    expect(await screen.findByText(/The picture could not be made/)).toBeOnTheScreen();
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
