import fc from 'fast-check';

import { formatTimecode } from './timecode';
import { Timeline } from './Timeline';

it('never repeats or skips a variable-rate frame, even when a player truncates to milliseconds', () => {
  const tickCounts = fc.array(fc.integer({ min: 2, max: 300 }), { minLength: 1, size: 'medium' });

  fc.assert(
    fc.property(tickCounts, (durations) => {
      const boundaries = [0];
      for (const ticks of durations) boundaries.push(boundaries.at(-1) + ticks / 600);
      const timeline = new Timeline(boundaries, 7.4);
      const frames = [...durations.keys()];

      const shownFrames = frames.map((frame) =>
        timeline.findFrame(Math.floor(timeline.getSeekSeconds(frame) * 1000) / 1000),
      );

      expect(shownFrames).toEqual(frames);
    }),
    { seed: 1 },
  );
});

it('uses the exact rate for a reported 29.97 fps', () => {
  const timeline = Timeline.fromConstantRate({ fps: 29.97, durationSeconds: 2002 });

  expect(timeline.getSeconds(30_000)).toBeCloseTo(1001, 9);
});

it('numbers the frames of a local clip from 0', () => {
  const source = Timeline.fromConstantRate({ fps: 30, durationSeconds: 10 });

  const clip = source.sliceRange({ startSeconds: 1, endSeconds: 3 });

  expect([clip.frameCount, clip.getSeconds(15), clip.getElapsedSeconds(15)]).toEqual([
    60, 1.5, 0.5,
  ]);
});

it.each([
  [2.1, '00:02.100'],
  [59.9996, '01:00.000'],
  [3723.004, '1:02:03.004'],
])('formats %d s as %s', (seconds, expected) => {
  expect(formatTimecode(seconds)).toBe(expected);
});
