export function createTestMedia() {
  return {};
}
