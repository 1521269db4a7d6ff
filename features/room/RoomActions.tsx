import { useMutation } from '@tanstack/react-query';
import { impactAsync } from 'expo-haptics';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { goBack, showErrorToast, ToolButton, useActionMenu } from '@/components';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { SharedAssetPicker } from '@/features/asset-sharing';
import { shareIntoSession } from '@/features/sessions';
import { type Publisher, requestMicrophone, toggleMicrophone } from '@/features/streaming';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import { type SessionRead, startRecording, stopRecording } from '@/lib/api';

import { requestSessionClosure } from './sessionCommands';

/** Below this window width, a host's six buttons do not fit at their default size. */
const MIN_WIDTH_FOR_DEFAULT_SIZE = 360;

interface SessionProps {
  session: SessionRead;
}

interface RoomActionsProps extends SessionProps {
  publisher: Publisher;
  isSoundOn: boolean;
  onToggleSound(): void;
  onShowCamera(): void;
}

function ActionButton(props: ComponentProps<typeof ToolButton>): ReactNode {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_DEFAULT_SIZE;
  return <ToolButton size={isNarrow ? MIN_TOUCH_SIZE : undefined} {...props} />;
}

/** Starts a stream with sound only, and then mutes or unmutes whichever stream is running. */
function MicrophoneButton({
  publisher,
  disabled,
}: {
  publisher: Publisher;
  disabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isOn = !!publisher.stream && !publisher.isMuted;
  const offLabel = t(publisher.stream ? 'streaming.unmute' : 'room.speak');

  async function handlePress(): Promise<void> {
    void impactAsync();
    if (publisher.stream) await toggleMicrophone(publisher);
    else if (await requestMicrophone()) publisher.startAudio();
  }

  return (
    <ActionButton
      icon={isOn ? 'mic' : 'mic-off'}
      tone={isOn ? 'inverse' : 'neutral'}
      label={isOn ? t('streaming.mute') : offLabel}
      disabled={disabled || publisher.isStarting}
      onPress={handlePress}
    />
  );
}

function ShareButton({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ActionButton
        icon="images"
        label={t('room.share')}
        aria-label={t('room.shareAsset')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <SharedAssetPicker
          title={t('room.shareAsset')}
          onClose={() => setIsPicking(false)}
          onPick={(assetId) => {
            setIsPicking(false);
            shareIntoSession(workspace, session, assetId);
          }}
        />
      )}
    </>
  );
}

function RecordButton({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const request = { client: workspace.client, path: { session_id: session.id } };
  const { mutate: toggleRecording, isPending } = useMutation<unknown>({
    mutationFn: () => (session.recording ? stopRecording(request) : startRecording(request)),
    onSettled: () => workspace.invalidateQueries(['getSession']),
    onError: showErrorToast,
  });
  return (
    <ActionButton
      icon={session.recording ? 'stop' : 'radio-button-on'}
      label={t(session.recording ? 'room.stopRecording' : 'room.record')}
      disabled={session.state !== 'live' || isPending}
      onPress={() => toggleRecording()}
    />
  );
}

function LeaveButton({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const showMenu = useActionMenu();
  const canEnd = useHasPermission('sessions.host') && session.state === 'live';

  function showChoices(): void {
    showMenu(session.title, [
      { label: t('room.leaveRoom'), icon: 'exit-outline', onPress: goBack },
      {
        label: t('room.endForEveryone'),
        icon: 'stop-circle-outline',
        destructive: true,
        onPress: () => requestSessionClosure(client, session),
      },
    ]);
  }

  return (
    <ActionButton
      icon="exit-outline"
      tone="danger"
      label={t('room.leave')}
      onPress={canEnd ? showChoices : goBack}
    />
  );
}

export function RoomActions({
  session,
  publisher,
  isSoundOn,
  onToggleSound,
  onShowCamera,
}: RoomActionsProps): ReactNode {
  const { t } = useTranslation();
  const canHost = useHasPermission('sessions.host');
  const isLive = session.state === 'live';
  const isOnCamera = publisher.stream?.hasVideo;
  return (
    <View style={styles.actions}>
      <ActionButton
        role="switch"
        aria-checked={isSoundOn}
        icon={isSoundOn ? 'volume-high' : 'volume-mute'}
        tone={isSoundOn ? 'neutral' : 'inverse'}
        label={t('room.sound')}
        onPress={onToggleSound}
      />
      <ShareButton session={session} />
      <ActionButton
        icon={isOnCamera ? 'videocam' : 'radio-outline'}
        tone="live"
        label={t(isOnCamera ? 'room.myStream' : 'streaming.goLive')}
        disabled={!isLive}
        style={styles.cameraButton}
        onPress={onShowCamera}
      />
      <MicrophoneButton publisher={publisher} disabled={!isLive} />
      {canHost && <RecordButton session={session} />}
      <LeaveButton session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  // Keeps the row's longest label, `room.myStream`, on one line.
  cameraButton: { minWidth: 58 },
});
