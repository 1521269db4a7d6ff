import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components';
import { darkColors, radius, spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/format';

import { formatTimecode } from './timecode';
import { type FrameRange, isValidRange, type Timeline } from './Timeline';

const MARK_LABELS = { inFrame: 'clips.markIn', outFrame: 'clips.markOut' } as const;

interface RangeMarksProps {
  timeline: Timeline;
  frame: number;
  range: FrameRange;
  onChange(range: FrameRange): void;
}

/** Mark in and Mark out, over the length of the range or the reason why it is invalid. */
export function RangeMarks({ timeline, frame, range, onChange }: RangeMarksProps): ReactNode {
  const { t } = useTranslation();
  const { startSeconds, endSeconds } = timeline.toTimeRange(range);
  const isValid = isValidRange(range);
  const length = joinDetails(
    t('clips.seconds', { value: (endSeconds - startSeconds).toFixed(3) }),
    t('clips.frameCount', { count: range.outFrame - range.inFrame }),
  );

  function setMark(mark: keyof FrameRange): void {
    void selectionAsync();
    onChange({ ...range, [mark]: frame });
  }

  function renderButton(mark: keyof FrameRange): ReactNode {
    return (
      <Touchable style={styles.button} onPress={() => setMark(mark)}>
        <Text variant="subheading" color="live" compact>
          {t(MARK_LABELS[mark])}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color="onSurfaceVariant" compact>
            {t('clips.frame', { frame: range[mark] })}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" compact>
            {formatTimecode(timeline.getElapsedSeconds(range[mark]))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.buttons}>
        {renderButton('inFrame')}
        {renderButton('outFrame')}
      </View>
      <Text
        aria-live="polite"
        variant="caption"
        color={isValid ? 'onSurfaceVariant' : 'error'}
        centered
      >
        {isValid ? length : t('clips.invalidRange')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: darkColors.surface,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
