import { addNetworkStateListener } from 'expo-network';

import { advanceTime } from '@/testing/TestPhone';

import { watchNetworkState } from './networkState';

jest.mock('expo-network', () => ({
  NetworkStateType: { CELLULAR: 'CELLULAR' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ type: 'CELLULAR', isInternetReachable: true }),
}));

it.each([
  [{ type: 'CELLULAR', isInternetReachable: true }, []],
  [{ type: 'CELLULAR', isInternetReachable: false }, [{ isCellular: true }]],
  [{ type: 'WIFI', isInternetReachable: true }, [{ isCellular: false }]],
])('reports a change from a working cellular network to %j as %j', async (state, expected) => {
  const reports = [];
  watchNetworkState((report) => reports.push(report));
  await advanceTime();
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;

  emitState(state);

  expect(reports).toEqual([{ isCellular: true }, ...expected]);
});
