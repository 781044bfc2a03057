import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { KeyValueStore, RecordStore } from '@/shared/device';

import type { Random } from './random';

const FAULT_PROBABILITY = 0.08;
const sendOverHttp = axios.getAdapter('http');

/** Injects network and disk faults into one phone. */
export class Faults {
  isEnabled = true;
  /** Runs while a request is in flight. */
  onRequest: () => Promise<void> = async () => {};
  private readonly sentPushes: InternalAxiosRequestConfig[] = [];

  constructor(
    private readonly random: Random,
    private readonly counts: Record<string, number>,
  ) {}

  async sendRequest(config: InternalAxiosRequestConfig) {
    if (this.shouldInject('lost requests')) throw new AxiosError('Lost request', 'ERR_NETWORK');
    const oldPush = this.random.pickItem(this.sentPushes);
    if (oldPush && this.shouldInject('duplicate pushes')) await sendOverHttp(oldPush);
    if (config.url === '/sync/push') this.sentPushes.push(config);

    const response = await sendOverHttp(config);
    if (this.shouldInject('edits during a request', 0.2)) await this.onRequest();
    if (this.shouldInject('lost responses')) throw new AxiosError('Lost response', 'ETIMEDOUT');
    return response;
  }

  wrapKeyValueStore(store: KeyValueStore): KeyValueStore {
    return { ...store, set: this.wrapWrite(store.set), remove: this.wrapWrite(store.remove) };
  }

  wrapRecordStore(store: RecordStore): RecordStore {
    return { ...store, writeRows: this.wrapWrite(store.writeRows) };
  }

  private wrapWrite<Arguments extends unknown[]>(write: (...args: Arguments) => Promise<void>) {
    return async (...args: Arguments) => {
      if (this.shouldInject('failed writes', FAULT_PROBABILITY / 2)) throw new DiskError();
      await write(...args);
    };
  }

  private shouldInject(name: string, probability = FAULT_PROBABILITY): boolean {
    const isInjected = this.isEnabled && this.random.nextBoolean(probability);
    if (isInjected) this.counts[name] = (this.counts[name] ?? 0) + 1;
    return isInjected;
  }
}

export class DiskError extends Error {}

const routes = new Map<string, { faults: Faults; serverUrl: string }>();

/** Returns a base URL whose requests pass through `faults` on their way to `serverUrl`. */
export function createFaultyBaseUrl(phoneName: string, faults: Faults, serverUrl: string): string {
  const baseUrl = `simulated://${phoneName}`;
  routes.set(baseUrl, { faults, serverUrl });
  return baseUrl;
}

axios.defaults.adapter = (config) => {
  const route = routes.get(config.baseURL ?? '');
  return route ? route.faults.sendRequest({ ...config, baseURL: route.serverUrl }) : sendOverHttp(config);
};
