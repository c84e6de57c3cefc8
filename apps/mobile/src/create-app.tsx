import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import type { Adapters } from '@/adapters/types';
import { createServices } from '@/services/create-services';
import { ServicesProvider } from '@/services/provider';

export function createApp(adapters: Adapters): ComponentType {
  const services = createServices(adapters);
  const routes = require.context('../app');
  return function App() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  };
}
