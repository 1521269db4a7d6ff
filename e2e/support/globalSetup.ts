import { createInstance, deleteInstance, startBackend } from '@/dev/backend/backend';
import { DEV_PORTS, findFreePorts } from '@/dev/backend/ports';
import { loadDemoData } from '@/dev/demo-data';
import { servePreviewBuild } from '@/dev/previewBuild';

/** Starts a backend and a preview build of their own. E2E_USE_DEV uses a running `npm run dev`. */
export default async function startServices() {
  const ports = process.env.E2E_USE_DEV ? DEV_PORTS : await findFreePorts();
  process.env.E2E_API_URL = `http://127.0.0.1:${ports.api}`;
  process.env.E2E_PREVIEW_URL = `http://localhost:${ports.preview}`;
  if (process.env.E2E_USE_DEV) return;

  const instance = createInstance('e2e');
  const backend = await startBackend({ instance, ports });
  const [preview] = await Promise.all([servePreviewBuild(ports.preview), loadDemoData(backend)]);
  return async function stopServices() {
    preview.close().closeAllConnections();
    await backend.stop();
    await deleteInstance(instance);
  };
}
