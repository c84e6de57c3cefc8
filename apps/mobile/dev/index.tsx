import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/create-app';

import { devAdapters } from './adapters';
import { emulateFontScale, emulateSwitchThumb } from './browser-props';

declare global {
  /** Set by the screenshots: 2 is a phone's text size of 200%. */
  var skarbikFontScale: number | undefined;
}

if (Platform.OS === 'web') emulateSwitchThumb();
if (globalThis.skarbikFontScale) emulateFontScale(globalThis.skarbikFontScale);

registerRootComponent(createApp(devAdapters));
