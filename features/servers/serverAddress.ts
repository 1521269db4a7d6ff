import { getHealth } from '@/lib/api';
import { createApiClient } from '@/lib/api/client';
import { hasStatus, NetworkError } from '@/lib/api/errors';
import { AppError } from '@/lib/errors';

const SUPPORTED_API_VERSION = 1;
const HEALTH_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Turns an address as typed into a base URL without a trailing slash. */
export function normaliseServerAddress(address: string, { allowHttp = __DEV__ } = {}): string {
  const text = address.replace(/\s/g, '');
  const url = parseUrl(text.includes('://') ? text : `https://${text}`);
  if (!['http:', 'https:'].includes(url.protocol) || url.username) {
    throw new AppError('invalid_address');
  }
  if (
    url.protocol === 'http:' &&
    !allowHttp &&
    !LOOPBACK_HOSTS.includes(url.hostname.toLowerCase())
  ) {
    throw new AppError('insecure_address');
  }
  return url.origin.toLowerCase() + url.pathname.replace(/\/+$/, '');
}

function parseUrl(text: string): URL {
  try {
    return new URL(text);
  } catch (cause) {
    throw new AppError('invalid_address', { cause });
  }
}

/** Rejects unless a compatible Fieldroom server answers at `baseUrl`. */
export async function verifyServer(baseUrl: string): Promise<void> {
  const { data } = await getHealth({
    client: createApiClient(baseUrl),
    timeout: HEALTH_TIMEOUT_MS,
  }).catch((cause: unknown) => {
    const isUnreachable = cause instanceof NetworkError || hasStatus(cause, 502, 503, 504);
    throw new AppError(isUnreachable ? 'server_unreachable' : 'not_a_fieldroom_server', { cause });
  });
  if (data.apiVersion !== SUPPORTED_API_VERSION) throw new AppError('incompatible_server');
}
