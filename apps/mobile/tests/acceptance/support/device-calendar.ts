export function createTestCalendar() {
  return {};
}
