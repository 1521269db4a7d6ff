import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { SITES } from '@/dev/demo-data/libraryContent';
import { readIllustration } from '@/dev/demo-data/media';
import type { Login } from '@/dev/identity/logins';
import { buildSignedInStorage } from '@/dev/identity/previewStorage';
import { type ApiMember, signInToApi } from '@/dev/identity/signIn';
import { addFolder, type MediaFile, uploadAsset, waitUntilProcessed } from '@/dev/libraryApi';
import { type AssetRead, deleteFolder, listAssets } from '@/lib/api/generated';

import { createUniqueName } from './actions';

export { expect };

interface Bin {
  id: string;
  name: string;
  /** The bin's route in the app. */
  path: string;
  /** Uploads `file`, by default a photo, and resolves with the id of the processed asset. */
  addAsset(title: string, file?: MediaFile): Promise<string>;
  listAssets(): Promise<AssetRead[]>;
}

interface Fixtures {
  apiUrl: string;
  /** An empty shared bin of `field`, deleted after the test. */
  bin: Bin;
  /** Returns an API client for arranging and checking server state. */
  connectApi(login: Login): Promise<ApiMember>;
  /** Opens `path` on a new phone, signed in as `login`, or freshly installed when that is null. */
  openApp(login: Login | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

const DEFAULT_DEVICE = {
  permissions: ['camera', 'microphone', 'geolocation', 'clipboard-read', 'clipboard-write'],
  geolocation: { latitude: SITES.ridge.lat, longitude: SITES.ridge.lng, accuracy: 4 },
};

export const test = base.extend<Fixtures>({
  apiUrl: process.env.E2E_API_URL,
  connectApi: ({ apiUrl }, provide) => provide((login) => signInToApi(apiUrl, login)),

  async bin({ connectApi }, provide) {
    const field = await connectApi('field');
    const name = createUniqueName('Site');
    const folderId = await addFolder(field, name);
    await provide({
      id: folderId,
      name,
      path: `/folders/${folderId}`,
      listAssets: async () =>
        (await listAssets({ client: field.client, query: { folderId } })).data.items,
      async addAsset(title, file) {
        const assetId = await uploadAsset(field, file ?? (await readIllustration('forest-2')), {
          folderId,
          title,
        });
        await waitUntilProcessed(field, assetId);
        return assetId;
      },
    });
    await deleteFolder({
      client: (await connectApi('admin')).client,
      path: { folder_id: folderId },
    });
  },

  async openApp({ browser, apiUrl }, provide) {
    const origin = process.env.E2E_PREVIEW_URL!;
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (login, path = '/', options = {}) => {
      const localStorage = login ? await buildSignedInStorage(apiUrl, login) : [];
      const storageState = { cookies: [], origins: [{ origin, localStorage }] };
      const context = await browser.newContext({
        baseURL: origin,
        storageState,
        ...DEFAULT_DEVICE,
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
