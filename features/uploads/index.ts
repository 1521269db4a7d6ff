export { UploadBanner } from './UploadBanner';
export { UploadsScreen } from './UploadsScreen';
export { UploadSummaryCard } from './UploadSummaryCard';
export { useFailureToasts } from './useFailureToasts';
