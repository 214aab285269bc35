import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { createDeviceServices, readApiUrl } from '@/providers/deviceServices';

const services = createDeviceServices(readApiUrl());

registerRootComponent(function Root(): ReactElement {
  return <App services={services} />;
});
