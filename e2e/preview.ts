/** Serves the dev entry's web export against a sandbox server, and opens it in Chromium. */
import { execFile, execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { type Browser, chromium, type Page } from 'playwright-core';

import { type Sandbox, startSandbox } from '../scripts/sandbox';

const DEV_DIRECTORY = path.join(__dirname, '../apps/mobile/dev');
const APP_URL = 'http://localhost:8081';

export const TEST_LOGINS = {
  treasurer: 'Anna Nowak',
  twinsParent: 'Marta Lis',
  parent: 'Ewa Kowalska',
  teacher: 'Barbara Zielińska',
  newcomer: 'Karol Wiśniewski',
};

export interface PhoneOptions {
  login?: keyof typeof TEST_LOGINS;
  language?: 'pl' | 'en';
  scheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
}

async function exportWebBundle(outputDirectory: string): Promise<void> {
  const args = ['expo', 'export', '--platform=web', `--output-dir=${outputDirectory}`];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await promisify(execFile)('npx', args, { cwd: DEV_DIRECTORY, env });
}

function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
  // The page is served by request interception, which Chromium does not count as a local address.
  return chromium.launch({ executablePath, args: ['--disable-features=LocalNetworkAccessChecks'] });
}

export class Preview {
  private constructor(
    private readonly browser: Browser,
    private readonly sandbox: Sandbox,
    private readonly bundleDirectory: string,
  ) {}

  static async start(): Promise<Preview> {
    const bundleDirectory = await mkdtemp(path.join(tmpdir(), 'skarbik-web-'));
    const [sandbox] = await Promise.all([startSandbox(), exportWebBundle(bundleDirectory)]);
    return new Preview(await launchChromium(), sandbox, bundleDirectory);
  }

  get apiUrl(): string {
    return this.sandbox.apiUrl;
  }

  /** Open the app in a new browser profile, signed in as `login` if one is given. */
  async openPhone({ login, language = 'pl', scheme = 'light', viewport }: PhoneOptions) {
    const context = await this.browser.newContext({
      baseURL: APP_URL,
      viewport: viewport ?? { width: 390, height: 844 },
      deviceScaleFactor: 2,
      locale: language,
      colorScheme: scheme,
      reducedMotion: 'reduce',
      timezoneId: 'Europe/Warsaw',
    });
    await context.addInitScript(`globalThis.skarbikApiUrl = '${this.apiUrl}'`);
    await context.route(`${APP_URL}/**`, (route) => {
      const file = path.join(
        this.bundleDirectory,
        decodeURI(new URL(route.request().url()).pathname),
      );
      const isAsset = path.extname(file) !== '' && existsSync(file);
      return route.fulfill({
        path: isAsset ? file : path.join(this.bundleDirectory, 'index.html'),
      });
    });
    const page = await context.newPage();
    await page.goto('/');
    if (login) {
      await press(page, /Google/);
      await press(page, TEST_LOGINS[login]);
      await page.getByRole('button', { name: /Google/ }).waitFor({ state: 'detached' });
    }
    return page;
  }

  async stop(): Promise<void> {
    await this.browser.close();
    await this.sandbox.stop();
    await rm(this.bundleDirectory, { recursive: true });
  }
}

type Role = Parameters<Page['getByRole']>[0];

/** Press the control with this name. Of several, the last is the one on top. */
export async function press(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name }).last().click();
}

export async function enterText(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}
