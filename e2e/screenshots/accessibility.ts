import type { Page } from 'playwright-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Return a line for each serious axe violation on the page. */
export async function listViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core') });
  const { violations } = await page.evaluate<import('axe-core').AxeResults>(
    'axe.run("#root, [role=dialog]")',
  );
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .map(({ id, nodes }) => `${id} on ${nodes.length} node(s): ${nodes[0]?.html.slice(0, 200)}`);
}
