export { AssetPlayer } from './AssetPlayer';
export { PlayButton } from './PlayButton';
export { ProcessingBanner } from './ProcessingBanner';
export { type RangePlayback, useRangePlayer } from './useRangePlayer';
export { type PlayableSource, VideoSourceLoader } from './VideoSourceLoader';
export { VideoSurface } from './VideoSurface';
