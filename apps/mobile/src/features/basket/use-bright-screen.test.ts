import { renderHook, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';

import { useBrightScreen } from './use-bright-screen';

jest.mock('expo-brightness', () => ({
  isAvailableAsync: async () => true,
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
}));

test('the screen is bright only while the hook is mounted', async () => {
  renderHook(useBrightScreen).unmount();

  await waitFor(() => expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[0.9], [0.3]]));
});
