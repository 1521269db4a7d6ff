export { CaptureScreen } from './CaptureScreen';
