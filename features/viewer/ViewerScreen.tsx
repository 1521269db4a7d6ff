import { router } from 'expo-router';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlwaysDark, BackButton, Header, IconButton, Screen } from '@/components';
import { palette } from '@/constants/theme';
import { AssetImage, AssetPlaceholderScreen, useAssetList, useRouteAsset } from '@/features/assets';
import { AssetPlayer } from '@/features/playback';
import { formatDateTime } from '@/lib/format';
import { isVideo } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';

import { ZoomableView } from './ZoomableView';

export function ViewerScreen(): ReactNode {
  const { asset, query } = useRouteAsset();
  const { bottom } = useSafeAreaInsets();
  return (
    <AlwaysDark>
      {asset ? (
        <Screen style={[styles.screen, { paddingBottom: bottom }]}>
          <FolderViewer initialAsset={asset} />
        </Screen>
      ) : (
        <AssetPlaceholderScreen query={query} />
      )}
    </AlwaysDark>
  );
}

/** Swipes through the folder of `initialAsset`. */
function FolderViewer({ initialAsset }: { initialAsset: LibraryAsset }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<LibraryAsset>>(null);
  const list = useAssetList(initialAsset.storage, initialAsset.folderId);
  const [currentId, setCurrentId] = useState(initialAsset.id);
  const [pageHeight, setPageHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  // An earlier version, or an asset beyond the loaded pages, is not in the list.
  const assets = list.assets.some(({ id }) => id === initialAsset.id)
    ? list.assets
    : [initialAsset, ...list.assets];
  const currentIndex = Math.max(
    assets.findIndex(({ id }) => id === currentId),
    0,
  );
  const current = assets[currentIndex] ?? initialAsset;

  // A colleague's upload shifts the indexes; the asset on screen must stay.
  const restorePosition = useEffectEvent(() =>
    listRef.current?.scrollToOffset({ offset: currentIndex * width, animated: false }),
  );
  useEffect(() => restorePosition(), [assets.length]);

  function renderPage({ item: asset }: { item: LibraryAsset }): ReactElement {
    return (
      <View style={{ width, height: pageHeight }}>
        {isVideo(asset) && asset.id === currentId ? (
          <AssetPlayer asset={asset} />
        ) : (
          <ZoomableView isZoomed={isZoomed} onZoomChange={setIsZoomed}>
            <AssetImage
              asset={asset}
              variant="preview"
              contentFit="contain"
              isZoomed={isZoomed && asset.id === currentId}
              style={StyleSheet.absoluteFill}
            />
          </ZoomableView>
        )}
      </View>
    );
  }

  return (
    <>
      <Header
        title={current.title}
        subtitle={formatDateTime(current.capturedAt)}
        leading={<BackButton icon="close" />}
      >
        <IconButton
          icon="information"
          label={t('assets.details')}
          onPress={() =>
            router.dismissTo({ pathname: '/asset/[assetId]', params: { assetId: current.id } })
          }
        />
      </Header>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        data={assets}
        renderItem={renderPage}
        initialScrollIndex={currentIndex}
        initialNumToRender={1}
        windowSize={3}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) =>
          setCurrentId(assets[Math.round(nativeEvent.contentOffset.x / width)]?.id ?? currentId)
        }
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        onEndReached={list.loadNextPage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.black },
});
