export function createTestCalendar() {
  return { openEventForm: jest.fn().mockResolvedValue('opened') };
}
