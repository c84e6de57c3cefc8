import * as Brightness from 'expo-brightness';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

const QR_BRIGHTNESS = 0.9;

/** Brighten the screen, and resolve to the function that undoes it. */
async function raiseBrightness(): Promise<() => Promise<void>> {
  if (!(await Brightness.isAvailableAsync())) return async () => {};
  const previousBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(Math.max(previousBrightness, QR_BRIGHTNESS));
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync
    : () => Brightness.setBrightnessAsync(previousBrightness);
}

/** Keeps the screen bright enough to scan while mounted. iOS would keep it so in other apps too. */
export function useBrightScreen(): void {
  useEffect(() => {
    let restoration = raiseBrightness();

    // Chained, so that a quick switch of apps cannot record the raised level as the previous one.
    function setBright(isBright: boolean) {
      restoration = restoration.then(async (restoreBrightness) => {
        await restoreBrightness();
        return isBright ? raiseBrightness() : async () => {};
      });
    }

    const subscription = AppState.addEventListener('change', (state) =>
      setBright(state === 'active'),
    );
    return () => {
      subscription.remove();
      setBright(false);
    };
  }, []);
}
