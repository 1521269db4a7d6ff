import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormTextField,
  Header,
  Screen,
  ScreenContent,
  showErrorToast,
  useDiscardGuard,
} from '@/components';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { OfflineBanner, useWorkspace } from '@/features/workspace';
import { createChannel } from '@/lib/api';
import { buildTextSchema } from '@/lib/validation';

import { openCreatedChannel } from '../navigation';
import { MemberChecklist } from './MemberChecklist';

const formSchema = z.object({ name: buildTextSchema(MAX_NAME_LENGTH) });

function NewChannelScreen({ type }: { type: 'group' | 'broadcast' }): ReactNode {
  const { t } = useTranslation();
  const { client, userId } = useWorkspace();
  // One id for all attempts makes a retry after a lost response idempotent.
  const [id] = useState(randomUUID);
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const {
    data: channel,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: async (name: string) =>
      (await createChannel({ client, body: { id, type, name, memberIds } })).data,
    onError: showErrorToast,
  });
  const submitForm = handleSubmit(({ name }) => mutate(name));

  useDiscardGuard(!channel && (formState.isDirty || memberIds.length > 0));
  useEffect(() => {
    if (channel) openCreatedChannel(channel);
  }, [channel]);

  return (
    <Screen>
      <Header
        title={t(`chat.new.${type}`)}
        subtitle={t(`chat.descriptions.${type}`, { count: memberIds.length + 1 })}
      >
        <Button pill label={t('chat.create')} loading={isPending} onPress={submitForm} />
      </Header>
      <OfflineBanner />
      <ScreenContent>
        <FormTextField
          control={control}
          name="name"
          label={t(`chat.nameLabels.${type}`)}
          hint={type === 'broadcast' ? t('chat.broadcastAudience') : undefined}
          returnKeyType="done"
        />
        {type === 'group' && (
          <MemberChecklist excludedIds={[userId]} selectedIds={memberIds} onChange={setMemberIds} />
        )}
      </ScreenContent>
    </Screen>
  );
}

export function NewGroupScreen(): ReactNode {
  return <NewChannelScreen type="group" />;
}

export function NewBroadcastScreen(): ReactNode {
  return <NewChannelScreen type="broadcast" />;
}
