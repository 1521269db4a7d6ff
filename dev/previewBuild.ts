import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { runCommand } from './backend/processes';
import { EXPO_CLI, EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from './expo';

/** Exports the preview as a production bundle and serves it on loopback. */
export async function servePreviewBuild(port: number): Promise<Server> {
  await runCommand(EXPO_CLI, ['export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  });
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
