/** The services whose libraries run on every platform. */
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/lib/services';

import { appLifecycle } from './app-lifecycle';
import { cipher } from './cipher';
import { localeSource } from './locale-source';

type PortableServices = Pick<
  Services,
  'appLifecycle' | 'cipher' | 'clock' | 'idGenerator' | 'locale' | 'transport'
>;

export function createPortableServices(apiUrl: string): PortableServices {
  return {
    appLifecycle,
    cipher,
    clock: { getTime: () => new Date() },
    idGenerator: { generateUuid: randomUUID },
    locale: localeSource,
    transport: {
      baseUrl: apiUrl.replace(/\/$/, ''),
      fetch: (request) => fetch(request),
      openWebSocket: (url) => new WebSocket(url),
    },
  };
}
