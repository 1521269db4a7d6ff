import { createHash, randomUUID } from 'node:crypto';

import { FakeServer, respondWithError, respondWithJson, respondWithPage } from './FakeServer';

function computeSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Adds the folder, asset and upload endpoints, with the real server's idempotency rules. */
export class FakeLibraryServer extends FakeServer {
  readonly folders = new Map();
  readonly assets = new Map();
  readonly files = new Map<string, Buffer>();

  constructor() {
    super();
    this.addRoute('GET /folder-tree', () => respondWithPage([...this.folders.values()]));
    this.addRoute('POST /folders', ({ body }) =>
      respondWithJson(this.folders.get(body.id) ?? this.addFolder(body)),
    );
    this.addRoute('PATCH /folders/:id', ({ body }, id) =>
      respondWithJson(Object.assign(this.folders.get(id), body)),
    );
    this.addRoute('GET /assets', ({ query }) =>
      respondWithPage(
        [...this.assets.values()].filter(
          ({ folderId }) => folderId === (query.get('folderId') ?? folderId),
        ),
      ),
    );
    this.addRoute('POST /assets', ({ body }) =>
      this.folders.has(body.folderId)
        ? respondWithJson(this.assets.get(body.id) ?? this.addAsset(body))
        : respondWithError(404, 'folder_not_found'),
    );
    this.addAssetRoute('GET /assets/:id', (asset) => respondWithJson(asset));
    this.addAssetRoute('PATCH /assets/:id', (asset, body) =>
      respondWithJson(Object.assign(asset, body)),
    );
    this.addAssetRoute('DELETE /assets/:id(/upload)?', (asset) =>
      respondWithJson(this.assets.delete(asset.id), 204),
    );
    this.addAssetRoute('POST /assets/:id/copies', (source, body) =>
      respondWithJson(this.addAsset({ ...source, ...body })),
    );
    this.addAssetRoute('POST /assets/:id/clips', (source, body) =>
      source.uploadState === 'done'
        ? respondWithJson(
            this.addAsset({ ...source, ...body, kind: 'clip', sourceAssetId: source.id }),
          )
        : respondWithError(409, 'upload_incomplete'),
    );
    this.addAssetRoute('GET /assets/:id/upload', (asset) => this.respondWithProgress(asset));
    this.addAssetRoute('POST /assets/:id/upload', (asset, body) => this.appendChunk(asset, body));
  }

  addFolder(fields = {}) {
    const folder = {
      ...this.buildRow(),
      name: 'Site',
      parentId: null,
      visibility: 'shared',
      depth: 0,
      storage: 'server',
      assetCount: 0,
      coverAssetId: null,
      ...fields,
    };
    this.folders.set(folder.id, folder);
    return folder;
  }

  addAsset(fields) {
    const asset = {
      ...this.buildRow(),
      ownerName: 'Freya Murray',
      visibility: 'shared',
      kind: 'photo',
      title: 'Photo',
      fileName: 'photo.jpg',
      mime: 'image/jpeg',
      sizeBytes: 10,
      sha256: null,
      uploadState: 'pending',
      processingState: 'pending',
      hasPreview: false,
      placeholderColor: null,
      width: null,
      height: null,
      durationMs: null,
      fps: null,
      frameCount: null,
      lat: null,
      lng: null,
      locationSource: 'embedded',
      versionOf: null,
      versionNumber: 1,
      sourceAssetId: null,
      inFrame: null,
      outFrame: null,
      playbackUrl: null,
      tags: [],
      ...fields,
      capturedAt: fields.capturedAt ?? new Date().toISOString(),
    };
    this.assets.set(asset.id, asset);
    this.files.set(asset.id, Buffer.alloc(0));
    return asset;
  }

  private buildRow() {
    return {
      id: randomUUID(),
      orgId: this.organisation.id,
      ownerId: this.userId,
      createdAt: new Date().toISOString(),
    };
  }

  private addAssetRoute(route, handler) {
    this.addRoute(route, ({ body }, id) =>
      this.assets.has(id)
        ? handler(this.assets.get(id), body)
        : respondWithError(404, 'asset_not_found'),
    );
  }

  private respondWithProgress({ id, uploadState }) {
    return respondWithJson({ offset: this.files.get(id).length, uploadState });
  }

  private appendChunk(asset, { offset, sha256, chunk }) {
    const stored = this.files.get(asset.id);
    if (Number(offset) !== stored.length) return respondWithError(409, 'upload_offset_mismatch');
    if (computeSha256(chunk) !== sha256) return respondWithError(422, 'checksum_mismatch');
    const file = Buffer.concat([stored, chunk]);
    this.files.set(asset.id, file);
    if (file.length === asset.sizeBytes) {
      Object.assign(asset, { uploadState: 'done', sha256: computeSha256(file) });
    }
    return this.respondWithProgress(asset);
  }
}
