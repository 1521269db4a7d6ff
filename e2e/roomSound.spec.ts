import { chooseMenuItem, pressButton } from './support/actions';
import { expect } from './support/fixtures';
import { observePeerConnection, test } from './support/rooms';

test('Sound mutes and restores a voice over WebRTC and HLS', async ({ openApp, session }) => {
  const speaker = await openApp('field', session.path);
  const listener = await openApp('analyst', session.path);
  const downlink = await observePeerConnection(listener);
  const soundSwitch = listener.getByRole('switch', { name: 'Sound' });
  await pressButton(speaker, 'Speak');

  await test.step('WebRTC', async () => {
    await expect.poll(downlink.isAudible).toBe(true);
    await soundSwitch.uncheck();
    await expect.poll(downlink.isAudible).toBe(false);
    await soundSwitch.check();
    await expect.poll(downlink.isAudible).toBe(true);
  });

  await test.step('HLS', async () => {
    const player = listener.locator('video');
    await pressButton(listener, 'Options for Freya Murray');
    await chooseMenuItem(listener, 'Adapt to a slow connection');
    await expect(player).toHaveJSProperty('muted', false);
    await soundSwitch.uncheck();
    await expect(player).toHaveJSProperty('muted', true);
    await soundSwitch.check();
    await expect(player).toHaveJSProperty('muted', false);
  });
});
