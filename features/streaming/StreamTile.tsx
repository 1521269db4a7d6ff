import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Badge, IconButton, Touchable } from '@/components';
import { darkColors, palette, radius, spacing } from '@/constants/theme';
import { useWorkspace } from '@/features/workspace';
import type { StreamRead } from '@/lib/api';
import { joinDetails } from '@/lib/format';

import { StreamLabel } from './StreamLabel';
import { StreamPicture } from './StreamPicture';
import { getInterruption } from './TileNotice';
import type { Publisher } from './usePublisher';
import { useReception } from './useReception';
import { useStreamMenu } from './useStreamMenu';

interface StreamTileProps {
  stream: StreamRead;
  publisher: Publisher;
  isVisible: boolean;
  isSoundOn: boolean;
  isEnlarged: boolean;
  style: StyleProp<ViewStyle>;
  onPress(): void;
}

export function StreamTile({
  stream,
  publisher,
  isVisible,
  isSoundOn,
  isEnlarged,
  style,
  onPress,
}: StreamTileProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { camera, isFrontCamera } = publisher;
  const isLocal = stream.id === publisher.stream?.id;
  // A member never hears their own stream, even one that comes from their other phone.
  const isAudible = isSoundOn && stream.userId !== userId;
  const reception = useReception(stream, {
    isVisible: isVisible && !isLocal,
    isAudible,
    isPublishing: !!publisher.stream,
  });
  const showMenu = useStreamMenu(
    stream,
    isLocal ? null : reception,
    isLocal ? publisher.stopStream : undefined,
  );
  const name = isLocal ? t('common.you') : stream.userName;
  const interruption = getInterruption(stream);

  return (
    <View style={[styles.tile, style]}>
      <Touchable
        aria-label={joinDetails(
          name,
          interruption && t(`streaming.states.${interruption}`),
          stream.isMuted && t('streaming.muted'),
        )}
        aria-expanded={isEnlarged}
        style={styles.content}
        onPress={onPress}
      >
        <StreamPicture
          stream={stream}
          reception={reception}
          fit={isEnlarged ? 'contain' : 'cover'}
          preview={isLocal && camera ? { media: camera, isMirrored: isFrontCamera } : undefined}
          isVisible={isVisible}
          isAudible={isAudible}
        />
        <StreamLabel stream={stream} name={name} />
        {reception.mode !== 'webrtc' && !interruption && (
          <View style={styles.mode}>
            <Badge label={t(`streaming.modes.${reception.mode}`)} />
          </View>
        )}
        {reception.audio.isSpeaking && <View style={styles.speakingRing} />}
      </Touchable>
      {!stream.endedAt && (
        <IconButton
          icon="ellipsis-horizontal"
          tone="overlay"
          size={28}
          label={t('streaming.options', { name })}
          style={styles.menu}
          onPress={showMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: darkColors.surface },
  content: { flex: 1 },
  mode: { position: 'absolute', top: spacing.md, left: spacing.sm },
  menu: { position: 'absolute', top: 0, right: 0, padding: spacing.sm },
  speakingRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: palette.success,
  },
});
