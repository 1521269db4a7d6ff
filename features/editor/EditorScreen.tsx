import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackButton,
  Header,
  LoadingState,
  QueryPlaceholder,
  showErrorToast,
  showToast,
} from '@/components';
import { AssetToolScreen, useOpenSavedAsset } from '@/features/assets';
import { useFolderTree } from '@/features/folders';
import { useWorkspace } from '@/features/workspace';
import type { LibraryAsset } from '@/lib/library/types';

import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorHeader } from './EditorHeader';
import { renderFullSize, saveVersion } from './saveVersion';
import { type EditorSource, loadEditorSource } from './source';
import { LabelSheet } from './tools/LabelSheet';
import { ToolPanel } from './tools/ToolPanel';
import { useAssetVersions } from './useAssetVersions';
import { useEditor } from './useEditor';

export function EditorScreen(): ReactNode {
  return <AssetToolScreen>{(asset) => <SourceLoader asset={asset} />}</AssetToolScreen>;
}

function SourceLoader({ asset }: { asset: LibraryAsset }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const query = useQuery({
    queryKey: ['editorSource', asset.id],
    queryFn: () => loadEditorSource(workspace, asset),
    networkMode: asset.deviceCopy ? 'always' : 'online',
    enabled: ({ state }) => !state.data,
    gcTime: 0,
    retry: false,
    meta: { persist: false },
  });
  if (query.data) return <PhotoEditor asset={asset} source={query.data} />;
  return (
    <>
      <Header title={asset.title} leading={<BackButton icon="close" />} />
      <QueryPlaceholder query={query} skeleton={<LoadingState message={t('editor.opening')} />} />
    </>
  );
}

function PhotoEditor({ asset, source }: { asset: LibraryAsset; source: EditorSource }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { tree } = useFolderTree();
  const versions = useAssetVersions(asset);
  const editor = useEditor(source);
  const openSavedAsset = useOpenSavedAsset(editor.history.applied.length > 0);
  const saving = useMutation({
    async mutationFn() {
      const jpeg = await renderFullSize(source, editor.edit);
      return saveVersion(workspace, tree, { asset, versions, jpeg });
    },
    onSuccess(assetId) {
      showToast(t('editor.saved'));
      openSavedAsset(assetId);
    },
    onError: showErrorToast,
  });
  const { typedLabel } = editor.settings;
  return (
    <View style={[styles.editor, saving.isPending && styles.locked]}>
      <EditorHeader editor={editor} isSaving={saving.isPending} onSave={() => saving.mutate()} />
      <EditorCanvas editor={editor} />
      <ToolPanel editor={editor} />
      {typedLabel && <LabelSheet editor={editor} label={typedLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  locked: { pointerEvents: 'none' },
});
