import { randomUUID } from 'node:crypto';

import { type FakeServer, respondWithJson, respondWithPage } from './FakeServer';

/** Adds one channel's endpoints to a fake server, with the real server's paging and events. */
export class FakeChannel {
  readonly id = randomUUID();
  readonly colleagueId = randomUUID();
  readonly messages = [];
  lastReadSequence = 0;

  constructor(
    private readonly server: FakeServer,
    private readonly type = 'group',
  ) {
    const path = `/channels/${this.id}`;
    server.addRoute('GET /channels', () => respondWithPage([this.buildSummary()]));
    server.addRoute(`GET ${path}`, () => respondWithJson(this.buildSummary()));
    server.addRoute(`GET ${path}/messages`, ({ query }) => respondWithJson(this.buildPage(query)));
    server.addRoute(`GET ${path}/deleted-messages`, () =>
      respondWithPage(this.messages.filter(({ isDeleted }) => isDeleted)),
    );
    server.addRoute(`POST ${path}/messages`, ({ body }) =>
      respondWithJson(this.publishMessage({ ...body, userId: server.userId })),
    );
    server.addRoute(`PUT ${path}/read-position`, ({ body }) => {
      this.lastReadSequence = Math.max(this.lastReadSequence, body.sequence);
      server.publishEvent({ type: 'channel.updated', channelId: this.id });
      return respondWithJson(null, 204);
    });
  }

  /** Stores a message, by default a colleague's, without sending its event. */
  storeMessage(fields = {}) {
    const sequence = this.messages.length + 1;
    const message = {
      id: randomUUID(),
      channelId: this.id,
      userId: this.colleagueId,
      userName: 'Anika Nair',
      body: `Reading ${sequence}`,
      assetId: null,
      hasAttachment: false,
      isDeleted: false,
      sequence,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    this.messages.push(message);
    return message;
  }

  storeMessages(count: number) {
    return Array.from({ length: count }, () => this.storeMessage());
  }

  publishMessage(fields = {}) {
    const message = this.storeMessage(fields);
    this.server.publishEvent({ type: 'chat.message', message });
    return message;
  }

  private buildPage(query: URLSearchParams) {
    const limit = Number(query.get('limit') ?? 60);
    const matches = query.has('since')
      ? this.messages.slice(Number(query.get('since')))
      : this.messages.slice(0, Number(query.get('before') ?? Infinity) - 1).reverse();
    return { items: matches.slice(0, limit), nextCursor: matches.length > limit ? 'next' : null };
  }

  private buildSummary() {
    const { organisation, userId } = this.server;
    const unread = this.messages
      .slice(this.lastReadSequence)
      .filter((message) => message.userId !== userId);
    return {
      id: this.id,
      orgId: organisation.id,
      ownerId: this.colleagueId,
      type: this.type,
      name: 'Ridge crew',
      memberIds: [userId, this.colleagueId],
      isSession: false,
      lastMessage: this.messages.at(-1) ?? null,
      lastActivityAt: new Date().toISOString(),
      lastReadSequence: this.lastReadSequence,
      unreadCount: unread.length,
    };
  }
}
