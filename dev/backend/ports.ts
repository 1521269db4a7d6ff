import getPort from 'get-port';

const DEFAULT_PORTS = {
  api: 8000,
  identity: 8001,
  mediaControl: 8002,
  rtsp: 8003,
  webRtcSignalling: 8004,
  webRtcMedia: 8005,
  metro: 8081,
  preview: 8082,
};

export type Ports = typeof DEFAULT_PORTS;

const PORT_NAMES = Object.keys(DEFAULT_PORTS) as (keyof Ports)[];

function shiftPorts(offset: number): Ports {
  const ports = { ...DEFAULT_PORTS };
  for (const name of PORT_NAMES) ports[name] += offset;
  return ports;
}

/** DEV_PORT_OFFSET lets several checkouts run at the same time. */
export const DEV_PORTS = shiftPorts(Number(process.env.DEV_PORT_OFFSET ?? 0));

export async function findFreePorts(): Promise<Ports> {
  const ports = { ...DEFAULT_PORTS };
  for (const name of PORT_NAMES) ports[name] = await getPort({ host: '127.0.0.1' });
  return ports;
}

export async function requireFreePort(port: number): Promise<void> {
  if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
    throw new Error(`Port ${port} is in use. Stop its process or set DEV_PORT_OFFSET.`);
  }
}
