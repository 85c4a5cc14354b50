import { v4 } from '@lukeed/uuid';

/** Uses `Math.random`: Hermes has no Web Crypto, and ids need not be unpredictable. */
export function createId(): string {
  return v4();
}
