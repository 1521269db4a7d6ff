import type { SecureStore } from '@/lib/device/secureStore';
import { AppError, getErrorCode } from '@/lib/errors';

import { createApiClient } from './client';
import { hasStatus } from './errors';
import { createToken, revokeToken, type TokenPair } from './generated';

type Tokens = Pick<TokenPair, 'accessToken' | 'refreshToken'>;

interface AuthSessionOptions {
  server: { id: string; baseUrl: string };
  secureStore: SecureStore;
  onSignedOut(): void;
}

/** Holds the tokens for one server. Only the server's refusal of the refresh token ends it. */
export class AuthSession {
  private tokens: Tokens | null = null;
  private hasUnsavedTokens = false;
  private pendingRefresh: Promise<string> | null = null;
  private readonly storageKey: string;

  constructor(private readonly options: AuthSessionOptions) {
    this.storageKey = `tokens.${options.server.id}`;
  }

  async setTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    await this.saveTokens();
  }

  /** Returns the access token if it is already in memory. */
  peekAccessToken(): string | null {
    return this.tokens?.accessToken ?? null;
  }

  async getAccessToken(): Promise<string> {
    if (this.hasUnsavedTokens) await this.saveTokens();
    return (await this.loadTokens()).accessToken;
  }

  /** Runs `send` with the access token, and once more after a refresh if it gets a 401. */
  async sendWithToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result> {
    const accessToken = await this.getAccessToken();
    try {
      return await send(accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      return send(await this.refreshAccessToken(accessToken));
    }
  }

  /** Returns the successor of `refusedToken`. Concurrent callers share one request. */
  async refreshAccessToken(refusedToken: string): Promise<string> {
    const tokens = await this.loadTokens();
    if (tokens.accessToken !== refusedToken) return tokens.accessToken;
    this.pendingRefresh ??= this.requestRefresh(tokens.refreshToken).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Works offline too; the token family then expires on the server instead of being revoked. */
  async signOut(): Promise<void> {
    await Promise.allSettled([this.pendingRefresh, this.loadTokens()]);
    if (this.tokens) {
      const client = createApiClient(this.options.server.baseUrl);
      void Promise.allSettled([
        revokeToken({ client, body: { refreshToken: this.tokens.refreshToken } }),
      ]);
    }
    await this.clearTokens();
  }

  private async requestRefresh(refreshToken: string): Promise<string> {
    try {
      const client = createApiClient(this.options.server.baseUrl);
      const { data } = await createToken({ client, body: { refreshToken } });
      await this.setTokens(data);
      return data.accessToken;
    } catch (error) {
      if (getErrorCode(error) === 'invalid_token') await this.clearTokens();
      throw error;
    }
  }

  private async loadTokens(): Promise<Tokens> {
    if (this.tokens) return this.tokens;
    const stored = await this.options.secureStore.getItem(this.storageKey);
    if (stored === null) {
      this.options.onSignedOut();
      throw new AppError('invalid_token');
    }
    return (this.tokens ??= JSON.parse(stored) as Tokens);
  }

  private async saveTokens(): Promise<void> {
    try {
      await this.options.secureStore.setItem(this.storageKey, JSON.stringify(this.tokens));
      this.hasUnsavedTokens = false;
    } catch {
      // The keychain is locked. The tokens stay in memory and the next request saves them.
      this.hasUnsavedTokens = true;
    }
  }

  private async clearTokens(): Promise<void> {
    this.hasUnsavedTokens = false;
    await this.options.secureStore.deleteItem(this.storageKey);
    this.tokens = null;
    this.options.onSignedOut();
  }
}
