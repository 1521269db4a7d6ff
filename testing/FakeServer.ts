import { randomUUID } from 'node:crypto';

import axios, { AxiosError } from 'axios';

import { FakeSocket } from './FakeSocket';

interface FakeRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Record<string, string>;
  body: any;
}

interface FakeResponse {
  status: number;
  body: string;
}

type Handler = (
  request: FakeRequest,
  ...pathParameters: string[]
) => FakeResponse | Promise<FakeResponse>;

export function respondWithJson(body: unknown, status = 200): FakeResponse {
  return { status, body: JSON.stringify(body) };
}

export function respondWithPage(items: unknown[]): FakeResponse {
  return respondWithJson({ items, nextCursor: null });
}

export function respondWithError(status: number, code: string): FakeResponse {
  return respondWithJson({ status, code, detail: code }, status);
}

export function dropConnection(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

const serversByHost = new Map<string, FakeServer>();

export function findServer(url: string) {
  return serversByHost.get(new URL(url).host) ?? dropConnection();
}

axios.defaults.adapter = async (config) => {
  const isJson = config.data && config.headers.getContentType() === 'application/json';
  const body = isJson ? JSON.parse(config.data) : (config.data ?? undefined);
  const result = await findServer(config.url).receiveRequest(
    config.method,
    config.url,
    config.headers.toJSON(),
    body,
  );
  const response = { status: result.status, data: result.body, headers: {}, config };
  if (result.status >= 300) {
    throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
};

/** An in-memory server with sign-in and sockets, below a port and a sub-path. */
export class FakeServer {
  readonly baseUrl = `https://${randomUUID()}.test:8443/fieldroom`;
  readonly userId = randomUUID();
  readonly organisation = {
    id: randomUUID(),
    name: 'Northfield Energy',
    role: 'field',
    permissions: [],
  };
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  tokenGeneration = 0;
  isAccessTokenExpired = false;
  /** Stands between the app and the server, like a network or a proxy. */
  intercept = (_request: FakeRequest, forward: () => Promise<FakeResponse>) => forward();
  private readonly routes: [RegExp, Handler][] = [];

  constructor() {
    serversByHost.set(new URL(this.baseUrl).host, this);
    this.addRoute('GET /.*', () => respondWithPage([]));
    this.addRoute('GET /health', () => respondWithJson({ product: 'Fieldroom', apiVersion: 1 }));
    this.addRoute('GET /orgs', () => respondWithPage([this.organisation]));
    this.addRoute('POST /auth/revoke', () => respondWithJson(null, 204));
    this.addRoute('POST /auth/token', ({ body }) => {
      if (body.refreshToken === this.getTokens().refreshToken) this.tokenGeneration += 1;
      this.isAccessTokenExpired = false;
      return respondWithJson(this.getTokens());
    });
  }

  /** `route` is like `GET /assets/:id`. A later route takes precedence. */
  addRoute(route: string, handler: Handler) {
    this.routes.unshift([new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`), handler]);
  }

  getTokens() {
    const { tokenGeneration, userId } = this;
    return {
      accessToken: `access-${tokenGeneration}`,
      refreshToken: `refresh-${tokenGeneration}`,
      expiresIn: 3600,
      userId,
    };
  }

  /** Replaces any `intercept`. */
  setReachable(isReachable: boolean) {
    this.intercept = isReachable ? (_request, forward) => forward() : dropConnection;
  }

  delayRequests(delayMs: number) {
    this.intercept = async (_request, forward) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return forward();
    };
  }

  listRequests(method: string, pathSuffix: string) {
    return this.requests.filter(
      (request) => request.method === method && request.path.endsWith(pathSuffix),
    );
  }

  openSocket(url: string) {
    const socket = new FakeSocket(url);
    this.sockets.push(socket);
    return socket;
  }

  publishEvent(event: object) {
    this.sockets.at(-1).receiveEvent(event);
  }

  async receiveRequest(
    method: string,
    url: string,
    headers: Record<string, string>,
    body: unknown,
  ) {
    const [path, search] = url.replace(this.baseUrl, '').split('?');
    const request = {
      method: method.toUpperCase(),
      path,
      query: new URLSearchParams(search),
      headers,
      body,
    };
    this.requests.push(request);
    return this.intercept(request, async () => this.routeRequest(request));
  }

  private routeRequest(request: FakeRequest) {
    const isPublic = /^\/(health|auth)/.test(request.path);
    const hasValidToken =
      !this.isAccessTokenExpired &&
      request.headers.Authorization === `Bearer ${this.getTokens().accessToken}`;
    if (!isPublic && !hasValidToken) return respondWithError(401, 'invalid_token');
    for (const [pattern, handler] of this.routes) {
      const match = pattern.exec(`${request.method} ${request.path}`);
      if (match) return handler(request, ...match.slice(1));
    }
    return respondWithError(404, 'not_found');
  }
}
