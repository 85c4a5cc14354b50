import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { PROJECT_ROOT } from './kotlin/paths';

/** Returns the URL of the production build. The server does not keep the process alive. */
export async function serveBuild(): Promise<string> {
  const server = createServer(sirv(path.join(PROJECT_ROOT, 'dev/dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
