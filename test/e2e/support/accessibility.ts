import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect(summaries).toEqual([]);
}
