import { io } from 'socket.io-client';

import type { ApiClient } from '@/shared/api';

const MAX_RECONNECTION_DELAY_MS = 60_000;

interface LiveUpdates {
  connect(): void;
  disconnect(): void;
}

/** Calls `onChanged` when the account's records changed, and on every connect, since events may have been missed. */
export function createLiveUpdates({ baseUrl, credentials }: ApiClient, onChanged: () => void): LiveUpdates {
  const { origin, pathname } = new URL(baseUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (authenticate) => {
      credentials?.getToken().then(
        (token) => authenticate({ token }),
        () => authenticate({}),
      );
    },
  });
  socket.on('connect', onChanged);
  socket.on('changed', onChanged);

  return {
    connect() {
      if (!socket.active) socket.connect();
    },
    disconnect: () => void socket.disconnect(),
  };
}
