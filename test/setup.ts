import './mocks/ui-libraries';

import { cleanupAsync } from '@testing-library/react-native/pure';
import fc from 'fast-check';

import { mockApi } from './mocks/api';
import { setFontScale } from './mocks/font-scale';

fc.configureGlobal({ seed: 20270110 });

jest.mock('socket.io-client', () => jest.requireActual('./mocks/socket-io'));

beforeEach(() => void mockApi());

// React Native's mock reports a font scale of 2.
beforeEach(() => setFontScale(1));

// The library's own cleanup first yields to timers, whose state updates would fall outside act().
afterEach(() => cleanupAsync());
