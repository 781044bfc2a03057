import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { createNativeServices } from '@/app/native';
import { parseAppConfig, publicEnvironment } from '@/shared/config';

const config = parseAppConfig(publicEnvironment, { isRelease: !__DEV__ });
const services = createNativeServices(config);

registerRootComponent(() => createElement(App, { services, config }));
