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

/** Double every text as a phone's largest setting does, keeping to the app's caps on scaling. */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')];
    const texts = elements
      .filter((element) => !element.closest('[aria-hidden=true], [role=tablist]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of texts) {
      const scale = fontSize > 20 ? 1.3 : 2;
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  });
}
