export interface NetworkState {
  isCellular: boolean;
}

export interface FormRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  file: { fieldName: string; bytes: Uint8Array<ArrayBuffer> };
  signal: AbortSignal;
}

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

export interface Network {
  /** Reports the current state and every change. Returns a function that unsubscribes. */
  watchState(listener: (state: NetworkState) => void): () => void;
  /** Sends multipart/form-data. Resolves for every HTTP status, and rejects without a response. */
  postForm(request: FormRequest): Promise<{ status: number; body: string }>;
  openSocket(url: string): Socket;
}
