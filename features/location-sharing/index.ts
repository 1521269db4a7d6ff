export { ShareLocationRow } from './ShareLocationRow';
export { useSharedLocationPings, useStreamLocationPings } from './useLocationPings';
