import { registerRootComponent } from 'expo';

import { startCrashReports } from '@/adapters/crash-reports';
import { nativeAdapters } from '@/adapters/native';
import { createApp } from '@/create-app';

const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
const reportError = sentryDsn ? startCrashReports(sentryDsn) : undefined;

registerRootComponent(createApp({ ...nativeAdapters, reportError }));
