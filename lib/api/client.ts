import axios, { type AxiosResponse, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import { ApiError, NetworkError } from './errors';
import { type Client, createClient } from './generated/client';

const REQUEST_TIMEOUT_MS = 20_000;

/** Runs `send` with the credential headers, and may run it again with fresh ones. */
export type Authorize = <Result>(
  send: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  try {
    return await axios.getAdapter(axios.defaults.adapter)(config);
  } catch (error) {
    if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
    throw error.response?.status
      ? new ApiError(error.response.status, String(error.response.data))
      : new NetworkError(error);
  }
}

/** Creates the `client` argument of the generated functions. They reject with an `AppError`. */
export function createApiClient(
  baseUrl: string,
  authorize: Authorize = (send) => send({}),
): Client {
  return createClient({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    adapter: (config) =>
      authorize((headers) => sendRequest({ ...config, headers: config.headers.concat(headers) })),
  });
}
