import { useQuery } from '@tanstack/react-query';

import { usePendingOperations, useWorkspace } from '@/features/workspace';
import { getMeOptions } from '@/lib/api';
import { enqueueOperation } from '@/lib/sync/entries';
import type { Workspace } from '@/lib/workspace/Workspace';

interface LocationSharing {
  /** The member's latest choice, which may still be in the outbox. */
  isEnabled: boolean;
  isEnabledOnServer: boolean;
}

export function useLocationSharing(): LocationSharing {
  const { client } = useWorkspace();
  const { data: member, dataUpdatedAt } = useQuery(getMeOptions({ client }));
  const isEnabledOnServer = member?.shareLocation ?? false;
  const pendingChoices = usePendingOperations(dataUpdatedAt).flatMap(({ operation }) =>
    operation.type === 'location.share' ? [operation.shareLocation] : [],
  );
  return { isEnabled: pendingChoices.at(-1) ?? isEnabledOnServer, isEnabledOnServer };
}

/** Replaces any queued choice, because a failed one would block this one. */
export function setLocationSharing({ userData }: Workspace, shareLocation: boolean): Promise<void> {
  return userData.runTransaction((transaction) => {
    for (const { id, operation } of transaction.data.outbox.values()) {
      if (operation.type === 'location.share') transaction.deleteRow('outbox', id);
    }
    enqueueOperation(transaction, { type: 'location.share', shareLocation });
  });
}
