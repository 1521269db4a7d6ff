import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  Button,
  Card,
  ChoiceRow,
  FormTextField,
  Sheet,
  showErrorToast,
} from '@/components';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useWorkspace } from '@/features/workspace';
import { zVisibility } from '@/lib/api/generated/zod.gen';
import { createFolder } from '@/lib/library/folderCommands';
import type { LibraryFolder, Storage } from '@/lib/library/types';
import { buildTextSchema } from '@/lib/validation';

const formSchema = z.object({ name: buildTextSchema(MAX_NAME_LENGTH), visibility: zVisibility });

interface NewFolderSheetProps {
  storage: Storage;
  parent?: LibraryFolder;
  onClose(): void;
}

export function NewFolderSheet({ storage, parent, onClose }: NewFolderSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const canShare = storage === 'server' && parent?.visibility !== 'private';
  const { control, handleSubmit, formState } = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', visibility: canShare ? 'shared' : 'private' },
  });

  const submitForm = handleSubmit((values) =>
    createFolder(workspace, { ...values, storage, parentId: parent?.id ?? null }).then(
      onClose,
      showErrorToast,
    ),
  );

  return (
    <Sheet
      title={t('folders.newFolder')}
      hasUnsavedChanges={!!formState.dirtyFields.name}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('folders.namePlaceholder')}
        returnKeyType="done"
      />
      {canShare ? (
        <Controller
          control={control}
          name="visibility"
          render={({ field }) => (
            <Card role="radiogroup">
              {(['shared', 'private'] as const).map((visibility) => (
                <ChoiceRow
                  key={visibility}
                  icon={visibility === 'shared' ? 'people-outline' : 'lock-closed-outline'}
                  title={t(`folders.visibility.${visibility}`)}
                  subtitle={t(`folders.audience.${visibility}`)}
                  selected={field.value === visibility}
                  onPress={() => field.onChange(visibility)}
                />
              ))}
            </Card>
          )}
        />
      ) : (
        <Banner
          icon="lock-closed-outline"
          message={t(storage === 'local' ? 'folders.localHint' : 'folders.privateParentHint')}
        />
      )}
      <Button label={t('folders.create')} loading={formState.isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
