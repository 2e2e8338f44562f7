import { fireEvent, render, screen } from '@testing-library/react-native';

import { SectionDisclosure } from '@/components/chart/section/SectionDisclosure';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { buildProfile } from '@/test/support/records';

async function renderCollapsedSection() {
  const getWorking = jest.fn(() => ({ facts: [] }));
  const facts = [{ label: 'Total', figure: { subject: 'Total', text: '42', getWorking } }];
  const buildBlocks = jest.fn(() => [{ kind: 'facts', facts }]);
  const profileChart = await computeProfileChart(buildProfile());
  render(
    <SectionDisclosure
      section={{ getTitle: () => 'Strength', buildBlocks }}
      profileChart={profileChart}
    />,
  );
  return { buildBlocks, getWorking };
}

test('a collapsed section is not computed', async () => {
  const { buildBlocks } = await renderCollapsedSection();

  expect(buildBlocks).not.toHaveBeenCalled();
});

test('expanding a section computes its figures, but not their workings', async () => {
  const { getWorking } = await renderCollapsedSection();

  fireEvent.press(screen.getByText('Strength'));

  expect(screen.getByText('42')).toBeVisible();
  expect(getWorking).not.toHaveBeenCalled();
});
