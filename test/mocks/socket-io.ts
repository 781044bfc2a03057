import { EventEmitter } from 'node:events';

class MockSocket extends EventEmitter {
  active = false;

  connect(): void {
    this.active = true;
  }

  disconnect(): void {
    this.active = false;
  }
}

/** Every socket that the app has created; `emit` delivers a server event to the app. */
export const mockSockets: MockSocket[] = [];

export function io(): MockSocket {
  const socket = new MockSocket();
  mockSockets.push(socket);
  return socket;
}
