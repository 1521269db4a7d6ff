import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, useDiscardGuard } from '@/components';
import { darkColors, palette, radius, spacing } from '@/constants/theme';
import { useMembers, useWorkspace } from '@/features/workspace';
import type { SessionRead, SharedItemRead } from '@/lib/api';
import { useDevice } from '@/lib/device/DeviceContext';

import { CanvasOverlay } from './CanvasOverlay';
import { type Brush, CanvasToolbar } from './CanvasToolbar';
import { SnapshotSheet } from './SnapshotSheet';
import { TextSheet } from './TextSheet';
import { useCanvasBridge } from './useCanvasBridge';

/** Each new object shows the asset once, placing it on the canvas if it is not there yet. */
export interface ImageRequest {
  assetId: string;
  aspectRatio: number;
}

export interface CanvasProps {
  session: SessionRead;
  sharedItems?: SharedItemRead[];
  imageRequest?: ImageRequest;
}

export function CanvasBoard({
  session,
  sharedItems,
  imageRequest,
  token,
  onError,
}: CanvasProps & { token: string; onError(): void }): ReactNode {
  const { t } = useTranslation();
  const { WebView } = useDevice();
  const { userId } = useWorkspace();
  const members = useMembers().data;
  const [brush, setBrush] = useState<Brush>({ tool: 'pen', color: palette.yellow });
  const [textPosition, setTextPosition] = useState<[number, number] | null>(null);
  const [snapshot, setSnapshot] = useState<string | null>(null);
  const isReadOnly = session.state === 'ended';

  const settings = useMemo(
    () => ({
      token,
      userId,
      color: brush.color,
      tool: isReadOnly ? 'pan' : brush.tool,
      names: Object.fromEntries(
        members?.map((member) => [member.userId, member.displayName]) ?? [],
      ),
      assetIds: sharedItems?.map((item) => item.assetId) ?? [],
    }),
    [token, userId, brush, isReadOnly, members, sharedItems],
  );
  const { status, sendCommand, webViewProps } = useCanvasBridge(settings, {
    onTextRequested: setTextPosition,
    onSnapshot: setSnapshot,
  });
  const isLoaded = !!status?.isLoaded;
  useDiscardGuard(!!status?.hasUnsentChanges);

  useEffect(() => {
    if (isLoaded && imageRequest) sendCommand({ type: 'placeImage', ...imageRequest });
  }, [sendCommand, isLoaded, imageRequest]);

  return (
    <View style={styles.board}>
      <View style={styles.surface}>
        <WebView
          url={session.canvasUrl}
          label={t('canvas.label')}
          onError={onError}
          {...webViewProps}
        />
        {!isLoaded && <Skeleton style={StyleSheet.absoluteFill} />}
        {status && (
          <CanvasOverlay status={status} isReadOnly={isReadOnly} sendCommand={sendCommand} />
        )}
      </View>
      {!isReadOnly && <CanvasToolbar brush={brush} onChange={setBrush} />}
      {textPosition && (
        <TextSheet
          onAdd={(text) => sendCommand({ type: 'addText', position: textPosition, text })}
          onClose={() => setTextPosition(null)}
        />
      )}
      {snapshot !== null && (
        <SnapshotSheet
          jpegBase64={snapshot}
          sessionTitle={session.title}
          onClose={() => setSnapshot(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: spacing.sm },
  surface: {
    flex: 1,
    marginHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: darkColors.surface,
  },
});
