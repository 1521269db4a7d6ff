import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  goBack,
  Screen,
  ScreenFooter,
  showErrorToast,
  Text,
  ToolButton,
  useContentStyle,
} from '@/components';
import { spacing } from '@/constants/theme';
import { AssetHistorySection } from '@/features/activity';
import { AssetPlaceholderScreen, useAssetActions, useRouteAsset } from '@/features/assets';
import { ClipSourceSection, MakeClipButton } from '@/features/clips';
import { EditButton, VersionBadge, VersionsSection } from '@/features/editor';
import { getFolderIcon, useFolderTree } from '@/features/folders';
import { ProcessingBanner } from '@/features/playback';
import { ShareToSessionButton } from '@/features/sessions';
import { TagSection } from '@/features/tags';
import { UploadBanner } from '@/features/uploads';
import { useWorkspace } from '@/features/workspace';
import { formatBytes, formatDateTime, joinDetails } from '@/lib/format';
import { isVideo } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';

import { AssetHeader, useHeaderHeight } from './AssetHeader';
import { AssetHero, useHeroHeight } from './AssetHero';
import { DetailsSection } from './DetailsSection';
import { openWithOtherApp } from './fileActions';
import { LocationSection } from './LocationSection';
import { TextPreview } from './TextPreview';

const SCROLL_THROTTLE_MS = 16;
const NO_BREAK_SPACE = '\u00A0';

export function AssetDetailScreen(): ReactNode {
  const { asset, query } = useRouteAsset();
  return asset ? <AssetDetail asset={asset} /> : <AssetPlaceholderScreen query={query} />;
}

function AssetDetail({ asset }: { asset: LibraryAsset }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const contentStyle = useContentStyle();
  const { origin } = useLocalSearchParams<{ origin?: 'capture' }>();
  const folder = useFolderTree().tree.findFolder(asset.folderId);
  const actions = useAssetActions([asset], { onDeleted: goBack });
  const opaqueHeaderOffset = useHeroHeight(asset) - useHeaderHeight();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const isDocument = asset.kind === 'document';

  function openDocument(): void {
    openWithOtherApp(workspace, asset).catch(showErrorToast);
  }

  function openViewer(): void {
    router.push({ pathname: '/asset/[assetId]/viewer', params: { assetId: asset.id } });
  }

  return (
    <Screen edgeToEdge>
      <ScrollView
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > opaqueHeaderOffset)
        }
      >
        <AssetHero
          asset={asset}
          onPress={isDocument && !asset.remote?.hasPreview ? openDocument : openViewer}
        />
        <View style={[styles.content, contentStyle]}>
          <View>
            <Text variant="heading" role="heading" selectable>
              {asset.title}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {joinDetails(
                formatDateTime(asset.capturedAt),
                asset.remote?.ownerName,
                asset.width !== null && `${asset.width} × ${asset.height}`,
                asset.sizeBytes > 0 && formatBytes(asset.sizeBytes).replace(' ', NO_BREAK_SPACE),
              )}
            </Text>
            <VersionBadge asset={asset} />
          </View>
          <View style={styles.tools}>
            {asset.kind === 'photo' && <EditButton assetId={asset.id} />}
            {isVideo(asset) && <MakeClipButton assetId={asset.id} />}
            {isDocument && (
              <ToolButton
                icon="open-outline"
                tone="inverse"
                label={t('assets.openWith')}
                onPress={openDocument}
              />
            )}
            <ShareToSessionButton asset={asset} />
            {actions.buttons}
          </View>
          <UploadBanner asset={asset} />
          <ProcessingBanner asset={asset} />
          {folder?.visibility === 'private' && (
            <Banner
              icon={getFolderIcon(folder)}
              message={t('assets.notShared')}
              action={
                actions.canManage
                  ? { label: t('common.move'), onPress: actions.startMove }
                  : undefined
              }
            />
          )}
          {asset.mime.startsWith('text/') && asset.remote?.uploadState === 'done' && (
            <TextPreview assetId={asset.id} />
          )}
          <TagSection asset={asset} />
          <ClipSourceSection asset={asset} />
          <VersionsSection asset={asset} />
          <LocationSection asset={asset} canManage={actions.canManage} />
          <DetailsSection asset={asset} />
          {asset.remote && <AssetHistorySection assetId={asset.id} />}
        </View>
      </ScrollView>
      <AssetHeader asset={asset} canManage={actions.canManage} isOpaque={isHeaderOpaque} />
      {origin === 'capture' && (
        <ScreenFooter>
          <Button tone="live" icon="camera" label={t('assets.backToCamera')} onPress={goBack} />
        </ScreenFooter>
      )}
      {actions.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  tools: { flexDirection: 'row', marginTop: spacing.xs, marginHorizontal: -spacing.md },
});
