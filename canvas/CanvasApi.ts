import type { CanvasElementRead, Problem } from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';

import type { Change } from './types';

const REQUEST_TIMEOUT_MS = 30_000;
const REFUSAL_STATUSES = [403, 404, 409, 413, 422];

/** The server would refuse the same request again. */
export class RefusalError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.detail);
  }
}

/** Resolves against the page's own URL, which keeps the server's sub-path. */
export function buildCanvasUrl(path: string): string {
  return new URL(`../${path}`, location.href).href;
}

export class CanvasApi {
  constructor(readonly getToken: () => string) {}

  fetchElements(): Promise<CanvasElementRead[]> {
    return fetchAllPages(async ({ cursor, limit }) => {
      const query = new URLSearchParams({ cursor: cursor ?? '', limit: String(limit) });
      return { data: await (await this.sendRequest('GET', `elements?${query}`)).json() };
    });
  }

  async fetchImage(assetId: string): Promise<ImageBitmap> {
    return createImageBitmap(await (await this.sendRequest('GET', `images/${assetId}`)).blob());
  }

  async sendChange(change: Change): Promise<CanvasElementRead> {
    const response = await (change.type === 'add'
      ? this.sendRequest('POST', 'elements', change.element)
      : this.sendRequest('PATCH', `elements/${change.element.id}`, { isErased: change.isErased }));
    return response.json();
  }

  private async sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(buildCanvasUrl(path), {
      method,
      headers: { Authorization: `Bearer ${this.getToken()}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (REFUSAL_STATUSES.includes(response.status)) throw new RefusalError(await response.json());
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}.`);
    return response;
  }
}
