import { deniedPermissions, requestPermission } from '@/testing/permissions';

import { requestDevicePermission } from './useDevicePermission';

beforeEach(() => requestPermission.mockClear());

it('does not request a permission that is granted', async () => {
  await requestDevicePermission('microphone');

  expect(requestPermission).not.toHaveBeenCalled();
});

it('requests a permission that is not granted', async () => {
  deniedPermissions.add('microphone');

  await requestDevicePermission('microphone');

  expect(requestPermission).toHaveBeenCalledWith('microphone');
});
