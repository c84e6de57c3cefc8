/** Serves the dev entry's web export against a sandbox server, and opens it in Chromium. */
import { execSync } from 'node:child_process';
import { type Browser, chromium, type Page, type Route } from 'playwright-core';

import { type BundleServer, startBundleServer } from './bundle-server';
import { type Sandbox, startSandbox } from '../scripts/sandbox';

const TIMEOUT_MS = 60_000;

const TEST_LOGINS = {
  treasurer: 'treasurer:Anna Nowak',
  twinsParent: 'twins-parent:Marta Lis',
  parent: 'parent:Ewa Kowalska',
  teacher: 'teacher:Barbara Zielińska',
  newcomer: 'newcomer:Karol Wiśniewski',
  // These are not in the seed, and so start with no class.
  newParent: 'new-parent:Iwona Sowa',
  newTeacher: 'new-teacher:Adam Wrona',
  newTreasurer: 'new-treasurer:Joanna Sowa',
};

const EMPTY_CLASS = {
  school: 'SP 7 w Toruniu',
  label: '1A',
  schoolYear: '2026/27',
  startingBudget: 0,
  bankAccount: '27114020040000300201355387',
  accountHolder: 'Joanna Sowa',
};

const SCREENS = {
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
  pixelRatio?: number;
  /** The phone's text size setting: 2 is 200%. */
  fontScale?: number;
  /** Handles the app's API requests in place of the server. */
  interceptApi?: (route: Route) => unknown;
}

function launchChromium(): Promise<Browser> {
  // The headless shell opens pages much faster than the full browser.
  const findCommand = 'command -v chromium-headless-shell || command -v chromium';
  const executablePath = process.env.CHROMIUM_PATH ?? execSync(findCommand).toString().trim();
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--font-render-hinting=none'],
  });
}

export class Preview {
  private clockOffsetMs = 0;

  private constructor(
    private readonly browser: Browser,
    private readonly sandbox: Sandbox,
    private readonly bundleServer: BundleServer,
  ) {}

  static async start(): Promise<Preview> {
    const [browser, sandbox] = await Promise.all([launchChromium(), startSandbox()]);
    return new Preview(browser, sandbox, await startBundleServer());
  }

  get apiUrl(): string {
    return this.sandbox.apiUrl;
  }

  /** Resolves to the response's JSON, and throws on a status other than 2xx. */
  async post(apiPath: string, body: object, token?: string) {
    const response = await fetch(this.apiUrl + apiPath, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`POST ${apiPath} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  signIn(login: Login): Promise<{ token: string }> {
    return this.post('/auth/google', { identityToken: `test-login:${TEST_LOGINS[login]}` });
  }

  /** Create a class with no records, with `login` as its treasurer. */
  async createClass(login: Login): Promise<{ classId: string; token: string }> {
    const { token } = await this.signIn(login);
    const { id } = await this.post('/classes', EMPTY_CLASS, token);
    return { classId: id, token };
  }

  /** Open the app in a new browser profile, signed in as `login` if one is given. */
  async openPhone({ login, language = 'pl', screen = 'regular', ...options }: PhoneOptions) {
    const session = login ? await this.signIn(login) : null;
    const storedSession = {
      name: 'skarbik.session',
      value: JSON.stringify({ state: { session }, version: 0 }),
    };
    const context = await this.browser.newContext({
      baseURL: this.bundleServer.url,
      viewport: SCREENS[screen].viewport,
      deviceScaleFactor: options.pixelRatio ?? 2,
      locale: language,
      colorScheme: options.scheme,
      reducedMotion: 'reduce',
      timezoneId: 'Europe/Warsaw',
      storageState: {
        cookies: [],
        origins: [{ origin: this.bundleServer.url, localStorage: [storedSession] }],
      },
    });
    context.setDefaultTimeout(TIMEOUT_MS);
    if (this.clockOffsetMs) await context.clock.setSystemTime(Date.now() + this.clockOffsetMs);
    await context.addInitScript((globals) => Object.assign(globalThis, globals), {
      skarbikApiUrl: this.apiUrl,
      skarbikFontScale: options.fontScale,
    });
    if (options.interceptApi) await context.route(`${this.apiUrl}/**`, options.interceptApi);

    const page = await context.newPage();
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SCREENS[screen].insets });
    await page.goto(options.path ?? '/');
    return page;
  }

  /** Move the clocks of the server and of every phone to the ISO time `now`. They keep running. */
  async setClock(now: string): Promise<void> {
    this.clockOffsetMs = Date.parse(now) - Date.now();
    await this.post('/dev/clock', { now });
    for (const context of this.browser.contexts()) await context.clock.setSystemTime(now);
  }

  async stop(): Promise<void> {
    await this.browser.close();
    await this.sandbox.stop();
    this.bundleServer.stop();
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
