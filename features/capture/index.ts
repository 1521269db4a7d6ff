export { CaptureScreen } from './CaptureScreen';
export { useRecoveryNotice } from './useRecoveryNotice';
