import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/adapters/native';
import { createApp } from '@/create-app';

registerRootComponent(createApp(nativeAdapters));
