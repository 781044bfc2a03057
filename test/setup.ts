import './mocks/ui-libraries';

import fc from 'fast-check';

import { mockApi } from './mocks/api';

fc.configureGlobal({ seed: 20270110 });

jest.mock('socket.io-client', () => jest.requireActual('./mocks/socket-io'));

beforeEach(() => void mockApi());
