/**
 * Usage: npm run screenshots -- [scene name pattern] [variant name pattern]
 *
 * Writes screenshots/<variant>/<scene>.png. The variants are light, dark, large-text and small,
 * and for the first scene of each route and role: offline, loading, error and empty.
 */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';

import { type PhoneOptions, Preview } from '../preview';
import { listViolations } from './accessibility';
import { answerWithError, answerWithLongestValues, neverAnswer } from './api-states';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_TIME_MS = 400;
const WORKER_COUNT = 3;
const UUID = /[0-9a-f-]{36}/g;

const REGULAR_VARIANTS = ['light', 'dark', 'offline', 'loading', 'error', 'empty'];
const LAYOUT_VARIANTS: Record<string, PhoneOptions> = {
  'large-text': { fontScale: 2 },
  small: { screen: 'small', interceptApi: answerWithLongestValues },
};

const [scenePattern = '', variantPattern = ''] = process.argv.slice(2);
const capturedRoutes = new Set<string>();

function isSelected(variant: string): boolean {
  return new RegExp(variantPattern).test(variant);
}

function reportProblem(scene: Scene, problem: unknown): void {
  console.error(`${scene.name}: ${problem}`);
  process.exitCode = 1;
}

async function waitForContent(page: Page): Promise<void> {
  await page.locator('#root [dir=auto]').first().waitFor({ state: 'attached' });
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.getByRole('progressbar', { name: 'Wczytywanie' }).first().waitFor({ state: 'hidden' });
}

async function arrangeScene(page: Page, scene: Scene): Promise<void> {
  await scene.arrange?.(page);
  await waitForContent(page);
}

async function saveScreenshot(page: Page, scene: Scene, variant: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${scene.name}.png`) });
}

async function saveBothSchemes(page: Page, scene: Scene, state: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, scene, `${state}-${colorScheme}`);
  }
}

async function captureOnPhone(
  preview: Preview,
  scene: Scene,
  options: PhoneOptions,
  capture: (page: Page) => Promise<void>,
): Promise<void> {
  const page = await preview.openPhone({ login: scene.login, path: scene.path, ...options });
  if (!scene.isFailure) page.on('pageerror', (error) => reportProblem(scene, error.stack));
  try {
    await capture(page);
  } catch (error) {
    reportProblem(scene, error);
    await saveScreenshot(page, scene, 'failed');
  }
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().close();
}

async function captureStates(preview: Preview, scene: Scene, route: string): Promise<void> {
  const canBeEmpty = scene.login === 'treasurer' && !route.match(UUID);
  const states: [string, PhoneOptions | false][] = [
    ['loading', { interceptApi: neverAnswer }],
    ['error', { interceptApi: answerWithError }],
    ['empty', canBeEmpty && { login: 'newTreasurer' }],
  ];
  for (const [state, options] of states) {
    if (!options || !isSelected(state)) continue;
    await captureOnPhone(preview, scene, { path: route, ...options }, async (page) => {
      if (state === 'loading') await page.getByRole('heading').first().waitFor();
      else await waitForContent(page);
      await saveBothSchemes(page, scene, state);
    });
  }
}

/** Returns the scene's route if it is the first one for its role. */
async function captureSchemes(preview: Preview, scene: Scene): Promise<string | undefined> {
  let newRoute: string | undefined;
  await captureOnPhone(preview, scene, {}, async (page) => {
    await arrangeScene(page, scene);
    const { pathname, search } = new URL(page.url());
    const routeKey = `${scene.login} ${pathname.replace(UUID, '')}`;
    const isNewRoute = scene.login && !scene.isFailure && !capturedRoutes.has(routeKey);
    if (isNewRoute) {
      newRoute = pathname + search;
      capturedRoutes.add(routeKey);
    }

    for (const colorScheme of (['dark', 'light'] as const).filter(isSelected)) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, scene, colorScheme);
      for (const violation of await listViolations(page)) reportProblem(scene, violation);
    }
    if (newRoute && isSelected('offline')) {
      await page.context().setOffline(true);
      await saveBothSchemes(page, scene, 'offline');
    }
  });
  return newRoute;
}

async function captureScene(preview: Preview, scene: Scene): Promise<void> {
  if (REGULAR_VARIANTS.some(isSelected)) {
    const newRoute = await captureSchemes(preview, scene);
    if (newRoute) await captureStates(preview, scene, newRoute);
  }
  for (const [variant, options] of Object.entries(LAYOUT_VARIANTS)) {
    if (!isSelected(variant)) continue;
    await captureOnPhone(preview, scene, options, async (page) => {
      await arrangeScene(page, scene);
      await saveScreenshot(page, scene, variant);
    });
  }
}

async function loadScenes(): Promise<Scene[]> {
  const files = await readdir(SCENE_DIRECTORY);
  const modules = await Promise.all(files.map((file) => import(path.join(SCENE_DIRECTORY, file))));
  return modules.flatMap((module) => module.scenes);
}

async function captureScenes(): Promise<void> {
  const scenes = (await loadScenes()).filter(({ name }) => name.match(scenePattern));
  const preview = await Preview.start();
  const remainingScenes = scenes.values();

  async function runWorker() {
    for (const scene of remainingScenes) await captureScene(preview, scene);
  }

  try {
    await preview.createClass('newTreasurer');
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  } finally {
    await preview.stop();
  }
  console.log(`Captured ${scenes.length} scenes in screenshots/`);
}

void captureScenes();
