import path from 'node:path';

import type { Ports } from './ports';
import { findExecutable } from './prerequisites';
import { SERVER_DIRECTORY, type Service, startService } from './processes';

interface MediaServerOptions {
  ports: Ports;
  password: string;
  /** The address that phones send media to, and the one to listen on for it. */
  host: string;
  listenHost: string;
}

const CONFIGURATION_PATH = path.join(SERVER_DIRECTORY, '../deploy/mediamtx.yml');

export const HAS_MEDIA_SERVER = !!findExecutable('mediamtx');

/** The server's settings for reaching MediaMTX. Without them, live video is off. */
export function buildMediaServerSettings(ports: Ports, password: string): NodeJS.Dict<string> {
  if (!HAS_MEDIA_SERVER) return {};
  return {
    FIELDROOM_MEDIAMTX_API_URL: `http://127.0.0.1:${ports.mediaControl}`,
    FIELDROOM_MEDIAMTX_PASSWORD: password,
    FIELDROOM_MEDIAMTX_RTSP_URL: `rtsp://127.0.0.1:${ports.rtsp}`,
    FIELDROOM_MEDIAMTX_WEBRTC_URL: `http://127.0.0.1:${ports.webRtcSignalling}`,
  };
}

/** Starts MediaMTX. Only its media port ever listens beyond loopback. */
export function startMediaServer({
  ports,
  password,
  host,
  listenHost,
}: MediaServerOptions): Service {
  return startService('mediamtx', ['mediamtx', CONFIGURATION_PATH], {
    env: {
      ...process.env,
      MTX_APIADDRESS: `127.0.0.1:${ports.mediaControl}`,
      MTX_AUTHINTERNALUSERS_0_PASS: password,
      MTX_RTSPADDRESS: `127.0.0.1:${ports.rtsp}`,
      MTX_WEBRTCADDITIONALHOSTS: host,
      MTX_WEBRTCADDRESS: `127.0.0.1:${ports.webRtcSignalling}`,
      MTX_WEBRTCLOCALTCPADDRESS: `${listenHost}:${ports.webRtcMedia}`,
      MTX_WEBRTCLOCALUDPADDRESS: `${listenHost}:${ports.webRtcMedia}`,
    },
  });
}
