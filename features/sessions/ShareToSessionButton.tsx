import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  EmptyState,
  IconCircle,
  ListRow,
  QueryPlaceholder,
  Sheet,
  ToolButton,
} from '@/components';
import { SharedAssetPicker } from '@/features/asset-sharing';
import { useFolderTree } from '@/features/folders';
import { useWorkspace } from '@/features/workspace';
import type { SessionRead } from '@/lib/api';
import type { LibraryAsset } from '@/lib/library/types';

import { describeStart } from './labels';
import { shareIntoSession } from './shareIntoSession';
import { useSessions } from './useSessions';

function SessionChoices({ onPick }: { onPick(session: SessionRead): void }): ReactNode {
  const { t } = useTranslation();
  const live = useSessions({ state: 'live' });
  const upcoming = useSessions({ state: 'scheduled' });
  if (!live.data || !upcoming.data) return <QueryPlaceholder query={live.data ? upcoming : live} />;

  const sessions = [...live.data, ...upcoming.data];
  if (sessions.length === 0) {
    return <EmptyState icon="videocam-outline" title={t('sessions.emptyTitle')} />;
  }
  return sessions.map((session) => (
    <ListRow
      key={session.id}
      title={session.title}
      subtitle={describeStart(session)}
      leading={<IconCircle icon={session.state === 'live' ? 'videocam-outline' : 'time-outline'} />}
      trailing={session.state === 'live' && <Badge tone="live" label={t('streaming.live')} />}
      onPress={() => onPick(session)}
    />
  ));
}

export function ShareToSessionButton({ asset }: { asset: LibraryAsset }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const isShared = useFolderTree().tree.findFolder(asset.folderId)?.visibility === 'shared';
  const [isChoosing, setIsChoosing] = useState(false);
  const [sessionAwaitingCopy, setSessionAwaitingCopy] = useState<SessionRead | null>(null);

  function pickSession(session: SessionRead): void {
    setIsChoosing(false);
    if (isShared) shareIntoSession(workspace, session, asset.id);
    else setSessionAwaitingCopy(session);
  }

  return (
    <>
      <ToolButton
        icon="videocam-outline"
        label={t('sessions.toSession')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('sessions.shareTitle')} onClose={() => setIsChoosing(false)}>
          <SessionChoices onPick={pickSession} />
        </Sheet>
      )}
      {sessionAwaitingCopy && (
        <SharedAssetPicker
          title={t('sessions.shareTitle')}
          assetToCopy={asset}
          onClose={() => setSessionAwaitingCopy(null)}
          onPick={(copyId) => {
            setSessionAwaitingCopy(null);
            shareIntoSession(workspace, sessionAwaitingCopy, copyId);
          }}
        />
      )}
    </>
  );
}
