import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';

import { devAdapters } from './adapters';

registerRootComponent(createApp(devAdapters));
