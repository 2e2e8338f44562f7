/** The only rules of axe whose result depends on the theme. */
export const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Runs in the page, which must have axe loaded. Without `ruleIds` it applies every default rule. */
export async function findAxeViolations(ruleIds) {
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const { violations } = await window.axe.run(root, {
    runOnly: ruleIds,
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
}
