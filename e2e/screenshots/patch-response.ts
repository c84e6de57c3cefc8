import type { Page } from 'playwright-core';

/** Reload the page with `patch` applied to the JSON at `url`, for a state that the seed lacks. */
export async function patchResponse<Body>(
  page: Page,
  url: RegExp,
  patch: (body: Body) => Body,
): Promise<void> {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: patch(await response.json()) });
  });
  await Promise.all([page.waitForResponse(url), page.reload()]);
}
