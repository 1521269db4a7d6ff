import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, Button, Header, RenameSheet, showToast } from '@/components';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useOpenSavedAsset } from '@/features/assets';
import { useFolderTree } from '@/features/folders';
import { type PlayableSource, PlayButton, VideoSurface } from '@/features/playback';
import { useWorkspace } from '@/features/workspace';
import { joinDetails } from '@/lib/format';
import { addClip } from '@/lib/library/clipCommands';
import type { LibraryAsset } from '@/lib/library/types';

import { Filmstrip } from './Filmstrip';
import { FramePosition } from './FramePosition';
import { RangeMarks } from './RangeMarks';
import { StepButton } from './StepButton';
import { isValidRange, type Timeline } from './Timeline';
import { useFramePlayer } from './useFramePlayer';

const PLAY_BUTTON_SIZE = 56;

interface ClipMakerProps {
  asset: LibraryAsset;
  source: PlayableSource;
  timeline: Timeline;
}

export function ClipMaker({ asset, source, timeline }: ClipMakerProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const workspace = useWorkspace();
  const { tree } = useFolderTree();
  const [range, setRange] = useState(timeline.fullRange);
  const [isNaming, setIsNaming] = useState(false);
  const playback = useFramePlayer(source, timeline, range);
  const { frame, showFrame } = playback;
  const openSavedAsset = useOpenSavedAsset(range.outFrame - range.inFrame !== timeline.frameCount);
  const frameRate = t('assets.framesPerSecond', { value: Number(timeline.fps.toFixed(2)) });

  async function saveClip(title: string): Promise<void> {
    const clip = { title, ...timeline.toTimeRange(range) };
    openSavedAsset(await addClip(workspace, asset, clip, tree.getDestinationOf(asset)));
    showToast(t('clips.saved'));
  }

  return (
    <>
      <Header
        title={t('clips.title')}
        subtitle={joinDetails(frameRate, asset.title)}
        leading={<BackButton icon="close" />}
      >
        <Button
          pill
          tone="inverse"
          label={t('clips.save')}
          disabled={!isValidRange(range)}
          onPress={() => setIsNaming(true)}
        />
      </Header>
      <VideoSurface player={playback.player} isLoading={playback.isLoading} />
      <View style={[styles.controls, { paddingBottom: bottom + spacing.sm }]}>
        <FramePosition timeline={timeline} frame={frame} />
        <Filmstrip
          uri={source.uri}
          timeline={timeline}
          frame={frame}
          range={range}
          onSeek={showFrame}
          onRangeChange={setRange}
        />
        <View style={styles.transport}>
          <StepButton direction="previous" onStep={() => showFrame(frame - 1)} />
          <PlayButton
            size={PLAY_BUTTON_SIZE}
            isPlaying={playback.isPlaying}
            onPlay={playback.playRange}
            onPause={() => showFrame(frame)}
          />
          <StepButton direction="next" onStep={() => showFrame(frame + 1)} />
        </View>
        <RangeMarks timeline={timeline} frame={frame} range={range} onChange={setRange} />
      </View>
      {isNaming && (
        <RenameSheet
          title={t('clips.nameTitle')}
          name={t('clips.defaultName', { title: asset.title })}
          maxLength={MAX_TITLE_LENGTH}
          onSave={saveClip}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexGrow: 0.2,
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
  },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
