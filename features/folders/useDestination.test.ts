import { Component } from 'react';

import { pressButton, renderApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

it('does not default to a "My captures" bin that is shared', async () => {
  const phone = await TestPhone.start();
  phone.server.addFolder({ name: 'My captures', visibility: 'shared' });
  phone.device.Camera = class FakeCamera extends Component {
    componentDidMount() {
      this.props.onCameraReady();
    }
    takePhoto() {
      return phone.device.files.writeTemporaryFile('photo.jpg', Buffer.from('photo'));
    }
    render() {
      return null;
    }
  };
  await renderApp(phone.device, '/capture');

  await pressButton('Take photo');

  expect(phone.server.folders.get(phone.deviceAssets[0].folderId).visibility).toBe('private');
});
