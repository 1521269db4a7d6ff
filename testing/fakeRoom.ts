import { randomUUID } from 'node:crypto';

import type { FakeServer } from './FakeServer';
import { respondWithJson, respondWithPage } from './FakeServer';

export function buildLiveSession(server: FakeServer) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    orgId: server.organisation.id,
    title: 'Inspection',
    hostId: randomUUID(),
    hostName: 'Sam',
    state: 'live',
    startsAt: now,
    startedAt: now,
    endedAt: null,
    channelId: randomUUID(),
    canvasUrl: `${server.baseUrl}/canvas/page/index.html`,
    recording: false,
    recordingStartedAt: null,
    streamCount: 0,
    coverAssetId: null,
    participants: [],
  };
}

/** Gives `server` one live session, with routes for its streams and their signalling. */
export function addFakeRoom(server: FakeServer) {
  const session = buildLiveSession(server);
  const streams = [];
  const findStream = (id) => streams.find((stream) => stream.id === id);

  function addStream(fields = {}) {
    streams.push({
      id: randomUUID(),
      sessionId: session.id,
      userId: randomUUID(),
      userName: 'Freya',
      state: 'live',
      withLocation: false,
      hasAudio: true,
      hasVideo: true,
      isMuted: false,
      isPaused: false,
      isReconnecting: false,
      viewerCount: 0,
      createdAt: session.startedAt,
      endedAt: null,
      ingestUrl: '',
      whepUrl: '',
      playbackUrl: `${server.baseUrl}/master.m3u8`,
      audioPlaybackUrl: `${server.baseUrl}/audio.m3u8`,
      ...fields,
    });
    return streams.at(-1);
  }

  function updateStream(stream, changes = {}) {
    Object.assign(stream, changes);
    server.publishEvent({ type: 'stream.state', streamId: stream.id, state: stream.state, stream });
    return stream;
  }

  function endStream(stream) {
    return updateStream(stream, { state: 'stopped', endedAt: new Date().toISOString() });
  }

  server.addRoute('GET /sessions/:id', () => respondWithJson(session));
  server.addRoute('GET /streams', () => respondWithPage(streams));
  server.addRoute('GET /streams/:id', (_, id) => respondWithJson(findStream(id)));
  server.addRoute('POST /streams', ({ body }) =>
    respondWithJson(updateStream(addStream({ userId: server.userId, ...body }))),
  );
  server.addRoute('PATCH /streams/:id', ({ body }, id) =>
    respondWithJson(updateStream(findStream(id), body)),
  );
  server.addRoute('POST /streams/:id/stop', (_, id) => respondWithJson(endStream(findStream(id))));
  server.addRoute('POST /streams/:id/webrtc/:protocol', () => ({ status: 201, body: 'answer' }));
  return { path: `/sessions/${session.id}`, streams, addStream, updateStream, endStream };
}
