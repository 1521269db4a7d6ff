export { GoLiveScreen } from './GoLiveScreen';
export { GoLiveView } from './GoLiveView';
export { useStreams } from './streamQueries';
export { StreamScreen } from './StreamScreen';
export { StreamTile } from './StreamTile';
export { requestMicrophone, toggleMicrophone } from './toggleMicrophone';
export { useKeepAwake } from './useKeepAwake';
export { useLeaveGuard } from './useLeaveGuard';
export { type Publisher, usePublisher } from './usePublisher';
