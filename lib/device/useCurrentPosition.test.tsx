import { act, renderHook } from '@testing-library/react-native';
import { enableNetworkProviderAsync, hasServicesEnabledAsync } from 'expo-location';

import { createFakeDevice } from '@/testing/fakeDevice';
import { advanceTime } from '@/testing/TestPhone';

import { DeviceContext } from './DeviceContext';
import { useCurrentPosition } from './useCurrentPosition';

beforeEach(() => jest.mocked(enableNetworkProviderAsync).mockClear());

it.each([
  { isLocationOn: false, expectedCount: 1 },
  { isLocationOn: true, expectedCount: 0 },
])(
  'offers $expectedCount times to switch location on when isLocationOn is $isLocationOn',
  async ({ isLocationOn, expectedCount }) => {
    jest.mocked(hasServicesEnabledAsync).mockResolvedValueOnce(isLocationOn);
    const device = createFakeDevice();

    renderHook(() => useCurrentPosition({ enabled: true }), {
      wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
    });
    await act(() => advanceTime());

    expect(enableNetworkProviderAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
