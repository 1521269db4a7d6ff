import { watchNetworkState } from '@/lib/device/native/networkState';
import type { Network } from '@/lib/device/network';

export const browserNetwork: Network = {
  watchState: watchNetworkState,
  openSocket: (url) => new WebSocket(url),
  async postForm({ url, headers, fields, file, signal }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append(file.fieldName, new Blob([file.bytes]));
    const response = await fetch(url, { method: 'POST', headers, body: form, signal });
    return { status: response.status, body: await response.text() };
  },
};
