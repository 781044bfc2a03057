import './preview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/app';
import { createNativeServices } from '@/app/native';

import { loadDevConfig } from './config';
import { createBrowserServices } from './stand-ins';

const config = loadDevConfig();
const services = Platform.OS === 'web' ? createBrowserServices() : createNativeServices(config);

registerRootComponent(() => <App services={services} config={config} />);
