import type { Client } from '@/lib/api';
import type { DeviceFiles } from '@/lib/library/DeviceFiles';
import type { UserDataStore } from '@/lib/storage/UserDataStore';
import type { QueryName } from '@/lib/workspace/QueryInvalidator';

import type { Operation } from './operations';
import type { Uploader } from './Uploader';

/** Lanes run concurrently, each sending one entry at a time. */
export type Lane = 'writes' | 'smallUploads' | 'largeUploads';

export interface OutboxEntry {
  id: string;
  operation: Operation;
  failureCount: number;
  /** Epoch milliseconds before which the entry is not sent. */
  retryAt: number;
  /** Set when the entry was rejected or ran out of retries. It then waits for the user. */
  errorCode: string | null;
}

export interface OperationDescription {
  /** What the operation writes. Operations on one subject are sent in order. */
  subjectId: string;
  /** Subjects whose earlier operations must succeed first. */
  dependencyIds?: (string | null | undefined)[];
  /** The default is `writes`. */
  lane?: Lane;
  /** What the user calls the subject, such as a title. */
  label: string;
}

export interface OperationServices {
  client: Client;
  deviceFiles: DeviceFiles;
  uploader: Uploader;
  userData: UserDataStore;
}

export interface OperationContext extends OperationServices {
  signal: AbortSignal;
  /** Restores the entry's retries after partial progress. */
  resetFailureCount(): Promise<void>;
}

export interface OperationHandler<Handled> {
  describe(operation: Handled): OperationDescription;
  /** Must be idempotent: it runs again after a lost response or a restart. */
  send(operation: Handled, context: OperationContext): Promise<unknown>;
  /** The queries that are refetched after a success. */
  invalidates: QueryName[];
}

export type OperationHandlers<Union extends { type: string }> = {
  [Type in Union['type']]: OperationHandler<Extract<Union, { type: Type }>>;
};

/** An operation that fetched data does not reflect yet. */
export interface PendingOperation {
  entryId: string;
  operation: Operation;
  state: 'queued' | 'failed' | 'sent';
}
