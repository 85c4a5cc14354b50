import { v4 } from 'uuid';

/** Hermes has no Web Crypto, and ids must be unique but need not be unpredictable. */
export function createId(): string {
  return v4({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}
