import './mocks/ui-libraries';

import fc from 'fast-check';

import { mockApi } from './mocks/api';
import { setFontScale } from './mocks/font-scale';

fc.configureGlobal({ seed: 20270110 });

jest.mock('socket.io-client', () => jest.requireActual('./mocks/socket-io'));

beforeEach(() => void mockApi());

// React Native's mock reports a font scale of 2.
beforeEach(() => setFontScale(1));
