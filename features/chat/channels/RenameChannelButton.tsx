import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, RenameSheet } from '@/components';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useWorkspace } from '@/features/workspace';
import { type ChannelRead, updateChannel } from '@/lib/api';
import { CHANNEL_QUERIES } from '@/lib/workspace/invalidation';

export function RenameChannelButton({ channel }: { channel: ChannelRead }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [isRenaming, setIsRenaming] = useState(false);

  async function saveName(name: string): Promise<void> {
    const { client } = workspace;
    await updateChannel({ client, path: { channel_id: channel.id }, body: { name } });
    workspace.invalidateQueries(CHANNEL_QUERIES);
  }

  return (
    <>
      <IconButton icon="pencil" label={t('common.rename')} onPress={() => setIsRenaming(true)} />
      {isRenaming && (
        <RenameSheet
          title={t('common.rename')}
          name={channel.name}
          maxLength={MAX_NAME_LENGTH}
          onSave={saveName}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
