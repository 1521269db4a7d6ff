import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChoiceRow,
  ListRow,
  ProgressBar,
  Sheet,
  showErrorToast,
  showToast,
} from '@/components';
import { describeFolderAudience, getFolderIcon, useDestination } from '@/features/folders';
import { useWorkspace } from '@/features/workspace';
import { describePosition, useCurrentPosition } from '@/lib/device/useCurrentPosition';
import { describeError } from '@/lib/errors';

import { importFiles } from './importFiles';
import type { PickedFile } from './pickers';

interface ImportSheetProps {
  files: PickedFile[];
  folderId?: string;
  onClose(): void;
}

export function ImportSheet({ files, folderId, onClose }: ImportSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const destination = useDestination(folderId);
  const [usesDeviceLocation, setUsesDeviceLocation] = useState(false);
  const [finishedCount, setFinishedCount] = useState(0);
  const { position, permission } = useCurrentPosition({ enabled: usesDeviceLocation });

  const {
    mutate,
    isPending,
    data: failures = [],
  } = useMutation({
    mutationFn: async () =>
      importFiles(workspace, files, {
        destination: await destination.resolveDestination(),
        deviceLocation: position,
        onProgress: setFinishedCount,
      }),
    onError: showErrorToast,
    onSuccess(result) {
      if (result.length > 0) return;
      showToast(t('importing.done', { count: files.length, name: destination.folder.name }));
      onClose();
    },
  });

  if (destination.sheet) return destination.sheet;
  if (failures.length > 0) {
    return (
      <Sheet
        title={t('importing.failedTitle', { count: failures.length, total: files.length })}
        onClose={onClose}
      >
        {failures.map(({ file, error }) => (
          <ListRow
            key={file.id}
            icon="alert-circle-outline"
            title={file.fileName}
            subtitle={describeError(error)}
          />
        ))}
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('importing.reviewTitle', { count: files.length })} onClose={onClose}>
      <Card>
        <ListRow
          icon={getFolderIcon(destination.folder)}
          title={destination.folder.name}
          subtitle={describeFolderAudience(destination.folder)}
          disabled={isPending}
          onPress={destination.chooseFolder}
        />
      </Card>
      <Card role="radiogroup">
        <ChoiceRow
          icon="image-outline"
          title={t('importing.embeddedLocation')}
          subtitle={t('importing.embeddedLocationHint')}
          selected={!usesDeviceLocation}
          onPress={() => setUsesDeviceLocation(false)}
        />
        <ChoiceRow
          icon="navigate-outline"
          title={t('importing.deviceLocation')}
          subtitle={
            usesDeviceLocation
              ? describePosition(position, permission)
              : t('importing.deviceLocationHint')
          }
          selected={usesDeviceLocation}
          onPress={() => setUsesDeviceLocation(true)}
        />
      </Card>
      {isPending && (
        <ProgressBar label={t('importing.title')} progress={finishedCount / files.length} />
      )}
      <Button
        label={t('importing.title')}
        loading={isPending}
        disabled={usesDeviceLocation && !position}
        onPress={() => mutate()}
      />
    </Sheet>
  );
}
