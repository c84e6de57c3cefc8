/** Checks that the release compiles for both phones, without dev/, and that its plugins resolve. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const APPS_DIRECTORY = path.join(__dirname, '../apps');
const APP_DIRECTORY = path.join(APPS_DIRECTORY, 'mobile');
const PLATFORMS = ['ios', 'android'];

const ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '0-web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '0-ios.apps.googleusercontent.com',
};

function runExpo(args: string[], cwd: string): void {
  execFileSync('npx', ['expo', ...args], {
    cwd,
    env: ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`The ${platform} export has no Hermes bytecode`);

  const bundle = path.join(directory, bundleName);
  const sources: string[] = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources;
  const devSources = sources.filter((source) => /apps\/mobile\/(dev|tests)\//.test(source));
  if (!sources.some((source) => source.includes('apps/mobile/src/'))) {
    throw new Error(`The ${platform} source map names no file under apps/mobile/src`);
  }
  if (devSources.length > 0) throw new Error(`The ${platform} bundle has ${devSources.join(', ')}`);
  const megabytes = (statSync(bundle).size / 1_000_000).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode from ${sources.length} modules`);
}

/** Prebuild rewrites package.json and replaces ios/ and android/, so it runs on a copy. */
function checkPrebuild(projectDirectory: string): void {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'locales']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  runExpo(['prebuild', '--no-install'], projectDirectory);
  console.log('prebuild: every config plugin resolves');
}

// Inside the repository, so that the copy finds node_modules.
const temporaryDirectory = mkdtempSync(path.join(APPS_DIRECTORY, '.native-build-'));
try {
  const outputDirectory = path.join(temporaryDirectory, 'dist');
  const platformArgs = PLATFORMS.map((platform) => `--platform=${platform}`);
  runExpo(
    ['export', ...platformArgs, '--source-maps', `--output-dir=${outputDirectory}`],
    APP_DIRECTORY,
  );
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
  checkPrebuild(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
