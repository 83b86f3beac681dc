import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from '@/platform/native-services';
import { AppRoot } from '@/shell/app-root';

const services = createNativeServices();

registerRootComponent(() => createElement(AppRoot, { services }));
