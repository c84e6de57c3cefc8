/** Usage: npm run screenshots -- [scene name pattern] [variant name pattern] */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';

import { type PhoneOptions, Preview } from '../preview';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_TIME_MS = 400;

const VARIANTS: Record<string, PhoneOptions> = {
  light: { scheme: 'light' },
  dark: { scheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
};

async function loadScenes(): Promise<Scene[]> {
  const files = await readdir(SCENE_DIRECTORY);
  const modules = await Promise.all(files.map((file) => import(path.join(SCENE_DIRECTORY, file))));
  return modules.flatMap((module) => module.scenes);
}

async function waitForContent(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_TIME_MS);
}

async function captureScene(preview: Preview, scene: Scene, variant: string): Promise<void> {
  const page = await preview.openPhone({ login: scene.login, ...VARIANTS[variant] });
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.stack}`));
  try {
    if (scene.path) await page.goto(scene.path);
    await scene.arrange?.(page);
    await waitForContent(page);
  } catch (error) {
    console.error(`Scene ${scene.name} failed in variant ${variant}: ${error}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${scene.name}.png`) });
  await page.context().close();
}

async function captureScenes(scenePattern = '', variantPattern = ''): Promise<void> {
  const scenes = (await loadScenes()).filter(({ name }) => name.match(scenePattern));
  const variants = Object.keys(VARIANTS).filter((name) => name.match(variantPattern));
  const preview = await Preview.start();
  try {
    for (const scene of scenes) {
      await Promise.all(variants.map((variant) => captureScene(preview, scene, variant)));
    }
  } finally {
    await preview.stop();
  }
  console.log(`Saved ${scenes.length * variants.length} screenshots in screenshots/`);
}

void captureScenes(...process.argv.slice(2));
