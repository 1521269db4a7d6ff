export { ClipMakerScreen } from './ClipMakerScreen';
export { ClipSourceSection } from './ClipSourceSection';
export { MakeClipButton } from './MakeClipButton';
