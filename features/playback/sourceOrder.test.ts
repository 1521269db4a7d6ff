import { listSourceUrls } from './sourceOrder';

const QUEUED = { originalUrl: 'original', playbackUrl: null, isTranscodeFinished: false };
const RUNNING = { ...QUEUED, playbackUrl: 'hls' };
const SOURCES = {
  queued: QUEUED,
  running: RUNNING,
  finished: { ...RUNNING, isTranscodeFinished: true },
};

it.each([
  ['watching', 'queued', true, ['original']],
  ['watching', 'queued', false, []],
  ['watching', 'running', true, ['original', 'hls']],
  ['watching', 'running', false, ['hls']],
  ['watching', 'finished', true, ['hls', 'original']],
  ['clipping', 'running', false, []],
  ['clipping', 'finished', true, ['original', 'hls']],
])(
  'for %s with a %s transcode and canPlayOriginal %s, tries %j',
  (purpose, state, canPlay, expected) => {
    expect(listSourceUrls(SOURCES[state], purpose, canPlay)).toEqual(expected);
  },
);
