import { startSandbox } from '../../../../../scripts/sandbox';

export default async function startServer() {
  globalThis.sandbox = await startSandbox();
  process.env.TEST_API_URL = globalThis.sandbox.apiUrl;
}
