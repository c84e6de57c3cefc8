export default async function stopServer() {
  await globalThis.sandbox.stop();
}
