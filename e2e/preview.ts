/** Serves the dev entry's web export against a sandbox server, and opens it in Chromium. */
import { execFile, execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { type Browser, chromium, type Page, type Route } from 'playwright-core';

import { type Sandbox, startSandbox } from '../scripts/sandbox';

const DEV_DIRECTORY = path.join(__dirname, '../apps/mobile/dev');
const TIMEOUT_MS = 60_000;
const APP_URL = 'http://localhost:8081';

const TEST_LOGINS = {
  treasurer: 'treasurer:Anna Nowak',
  twinsParent: 'twins-parent:Marta Lis',
  parent: 'parent:Ewa Kowalska',
  teacher: 'teacher:Barbara Zielińska',
  newcomer: 'newcomer:Karol Wiśniewski',
  // Not in the seed: the screenshots give this user a class with no records.
  newTreasurer: 'new-treasurer:Joanna Sowa',
};

export const SCREENS = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export type Login = keyof typeof TEST_LOGINS;

export interface PhoneOptions {
  login?: Login;
  path?: string;
  language?: 'pl' | 'en';
  scheme?: 'light' | 'dark';
  screen?: keyof typeof SCREENS;
  /** The phone's text size setting: 2 is 200%. */
  fontScale?: number;
  /** Handles the app's API requests in place of the server. */
  interceptApi?: (route: Route) => unknown;
}

async function exportWebBundle(outputDirectory: string): Promise<void> {
  const args = ['expo', 'export', '--platform=web', `--output-dir=${outputDirectory}`];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await promisify(execFile)('npx', args, { cwd: DEV_DIRECTORY, env });
}

function launchChromium(): Promise<Browser> {
  // The headless shell opens pages much faster than the full browser.
  const findCommand = 'command -v chromium-headless-shell || command -v chromium';
  const executablePath = process.env.CHROMIUM_PATH ?? execSync(findCommand).toString().trim();
  // The page is served by request interception, which Chromium does not count as a local address.
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--font-render-hinting=none',
      '--disable-features=LocalNetworkAccessChecks',
    ],
  });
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

  async signIn(login: Login): Promise<{ token: string }> {
    const response = await fetch(`${this.apiUrl}/auth/google`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ identityToken: `test-login:${TEST_LOGINS[login]}` }),
    });
    return response.json();
  }

  /** Open the app in a new browser profile, signed in as `login` if one is given. */
  async openPhone({ login, language = 'pl', screen = 'regular', ...options }: PhoneOptions) {
    const session = login ? await this.signIn(login) : null;
    const storedSession = {
      name: 'skarbik.session',
      value: JSON.stringify({ state: { session }, version: 0 }),
    };
    const context = await this.browser.newContext({
      baseURL: APP_URL,
      viewport: SCREENS[screen].viewport,
      deviceScaleFactor: 2,
      locale: language,
      colorScheme: options.scheme,
      reducedMotion: 'reduce',
      timezoneId: 'Europe/Warsaw',
      storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage: [storedSession] }] },
    });
    context.setDefaultTimeout(TIMEOUT_MS);
    await context.addInitScript((globals) => Object.assign(globalThis, globals), {
      skarbikApiUrl: this.apiUrl,
      skarbikFontScale: options.fontScale,
    });
    await context.route(`${APP_URL}/**`, (route) => this.serveBundle(route));
    if (options.interceptApi) await context.route(`${this.apiUrl}/**`, options.interceptApi);

    const page = await context.newPage();
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SCREENS[screen].insets });
    await page.goto(options.path ?? '/');
    return page;
  }

  private serveBundle(route: Route): Promise<void> {
    const { pathname } = new URL(route.request().url());
    const file = path.join(this.bundleDirectory, decodeURI(pathname));
    const isAsset = path.extname(file) !== '' && existsSync(file);
    return route.fulfill({ path: isAsset ? file : path.join(this.bundleDirectory, 'index.html') });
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
