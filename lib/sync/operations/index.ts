import type { OperationDescription, OperationHandler, OperationHandlers } from '../types';
import { assetHandlers, type AssetOperation } from './assets';
import { clipHandlers, type ClipOperation } from './clips';
import { folderHandlers, type FolderOperation } from './folders';
import { locationHandlers, type LocationOperation } from './locations';
import { messageHandlers, type MessageOperation } from './messages';
import { planHandlers, type PlanOperation } from './plan';
import { sessionHandlers, type SessionOperation } from './sessions';
import { tagHandlers, type TagOperation } from './tags';
import { uploadHandlers, type UploadOperation } from './uploads';

/** Every write that can wait offline. Operations are stored, so their shapes are a data format. */
export type Operation =
  | AssetOperation
  | ClipOperation
  | FolderOperation
  | LocationOperation
  | MessageOperation
  | PlanOperation
  | SessionOperation
  | TagOperation
  | UploadOperation;

const handlers: OperationHandlers<Operation> = {
  ...assetHandlers,
  ...clipHandlers,
  ...folderHandlers,
  ...locationHandlers,
  ...messageHandlers,
  ...planHandlers,
  ...sessionHandlers,
  ...tagHandlers,
  ...uploadHandlers,
};

export function getHandler(operation: Operation): OperationHandler<Operation> {
  return handlers[operation.type];
}

export function describeOperation(operation: Operation): OperationDescription {
  return getHandler(operation).describe(operation);
}
