import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  EmptyState,
  Header,
  IconButton,
  QueryPlaceholder,
  Screen,
  ScreenFooter,
  Touchable,
} from '@/components';
import { loadNextPage } from '@/lib/api/pagination';
import { useDevice } from '@/lib/device/DeviceContext';
import type { GalleryItem } from '@/lib/device/gallery';
import { formatDuration } from '@/lib/format';

const PAGE_SIZE = 120;

interface GalleryPickerProps {
  onPick(items: GalleryItem[]): void;
  onClose(): void;
}

/** Android's system picker strips GPS tags, so the app lists the media library itself there. */
export function GalleryPicker({ onPick, onClose }: GalleryPickerProps): ReactNode {
  const { t } = useTranslation();
  const { gallery } = useDevice();
  const [selection, setSelection] = useState<GalleryItem[]>([]);
  const query = useInfiniteQuery({
    queryKey: ['gallery'],
    queryFn: ({ pageParam }) => gallery.listItems(pageParam, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    networkMode: 'always',
    gcTime: 0,
    meta: { persist: false },
  });

  function renderItem({ item }: { item: GalleryItem }): ReactElement {
    const isSelected = selection.some(({ id }) => id === item.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={item.fileName}
        style={styles.tile}
        onPress={() =>
          setSelection(
            isSelected ? selection.filter(({ id }) => id !== item.id) : [...selection, item],
          )
        }
      >
        <Image source={{ uri: item.id }} recyclingKey={item.id} style={StyleSheet.absoluteFill} />
        <Badge
          icon={isSelected ? 'checkmark' : 'ellipse-outline'}
          tone={isSelected ? 'primary' : 'overlay'}
        />
        {item.durationMs !== null && <Badge icon="play" label={formatDuration(item.durationMs)} />}
      </Touchable>
    );
  }

  return (
    <Modal animationType="slide" onRequestClose={onClose}>
      <Screen>
        <Header
          title={t('importing.gallery')}
          leading={
            <IconButton icon="close" tone="plain" label={t('common.close')} onPress={onClose} />
          }
        />
        <FlashList
          data={query.data?.pages.flat()}
          numColumns={3}
          renderItem={renderItem}
          ListEmptyComponent={
            query.data ? (
              <EmptyState icon="images-outline" title={t('importing.emptyGallery')} />
            ) : (
              <QueryPlaceholder query={query} />
            )
          }
          onEndReached={() => loadNextPage(query)}
        />
        <ScreenFooter>
          <Button
            label={t('importing.continueWith', { count: selection.length })}
            disabled={selection.length === 0}
            onPress={() => onPick(selection)}
          />
        </ScreenFooter>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    margin: 1,
    padding: 6,
  },
});
