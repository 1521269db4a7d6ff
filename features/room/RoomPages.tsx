import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { TextTabs } from '@/components';
import { spacing } from '@/constants/theme';
import { CanvasView, type ImageRequest } from '@/features/canvas';
import { ChatThread, useUnreadCount } from '@/features/chat';
import type { Publisher } from '@/features/streaming';
import type { AssetRead, SessionRead } from '@/lib/api';
import { useDevice } from '@/lib/device/DeviceContext';

import { ContentPage } from './ContentPage';
import { RecordingsPage } from './Recordings';
import { useSharedItems } from './roomQueries';
import { SharedItemRow } from './SharedItemRow';
import { VideoPage } from './VideoPage';

const PAGES = ['video', 'canvas', 'content', 'chat'] as const;
type Page = (typeof PAGES)[number];

interface RoomPagesProps {
  session: SessionRead;
  publisher: Publisher;
  /** False while another screen covers the room. */
  isShown: boolean;
  isSoundOn: boolean;
}

export function RoomPages({ session, publisher, isShown, isSoundOn }: RoomPagesProps): ReactNode {
  const { t } = useTranslation();
  const { Pager } = useDevice();
  const [page, setPage] = useState<Page>('video');
  const [hasOpenedCanvas, setHasOpenedCanvas] = useState(false);
  const [imageRequest, setImageRequest] = useState<ImageRequest>();
  const sharedItems = useSharedItems(session.id);
  const unreadCount = useUnreadCount(session.channelId);
  const hasEnded = session.state === 'ended';
  const latestItem = sharedItems.data?.[0];

  function showPage(nextPage: Page): void {
    Keyboard.dismiss();
    setPage(nextPage);
    if (nextPage === 'canvas') setHasOpenedCanvas(true);
  }

  function openOnCanvas({ id, width, height }: AssetRead): void {
    setImageRequest({ assetId: id, aspectRatio: (width ?? 1) / (height ?? 1) });
    showPage('canvas');
  }

  const contents: Record<Page, ReactNode> = {
    video: hasEnded ? (
      <RecordingsPage sessionId={session.id} />
    ) : (
      <VideoPage
        session={session}
        publisher={publisher}
        isShown={isShown && page === 'video'}
        isSoundOn={isSoundOn}
      >
        {latestItem && <SharedItemRow item={latestItem} onOpenOnCanvas={openOnCanvas} />}
      </VideoPage>
    ),
    canvas: hasOpenedCanvas && (
      <CanvasView session={session} sharedItems={sharedItems.data} imageRequest={imageRequest} />
    ),
    content: <ContentPage session={session} onOpenOnCanvas={openOnCanvas} />,
    chat: <ChatThread channelId={session.channelId} isActive={isShown && page === 'chat'} />,
  };
  const tabs = PAGES.map((value) => ({
    value,
    label: t(value === 'video' && hasEnded ? 'room.recordings' : `room.pages.${value}`),
    badgeCount: value === 'chat' ? unreadCount : 0,
  }));

  return (
    <>
      {/* A stroke must move neither the pager nor the screen. */}
      <Stack.Screen options={{ gestureEnabled: page !== 'canvas' }} />
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        style={styles.tabBar}
        contentContainerStyle={styles.tabs}
      >
        <TextTabs tabs={tabs} value={page} onChange={showPage} />
      </ScrollView>
      <Pager
        pageIndex={PAGES.indexOf(page)}
        isSwipeEnabled={page !== 'canvas'}
        onPageChange={(index) => showPage(PAGES[index] ?? page)}
      >
        {PAGES.map((name) => (
          <View key={name} collapsable={false} style={styles.page}>
            {contents[name]}
          </View>
        ))}
      </Pager>
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: { flexGrow: 0, marginBottom: spacing.sm },
  tabs: { paddingHorizontal: spacing.lg },
  page: { width: '100%', height: '100%' },
});
