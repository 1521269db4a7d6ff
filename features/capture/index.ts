export { CaptureScreen, CaptureView } from './CaptureScreen';
export { useRecoveryNotice } from './useRecoveryNotice';
