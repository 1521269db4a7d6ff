import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

async function openGallery() {
  await renderApp(phone.device);
  await pressButton('Import');
  fireEvent.press(screen.getByText('Photos and videos'));
  await settleApp();
}

async function importGalleryPhoto(location) {
  const uri = await phone.device.files.writeTemporaryFile('IMG_1.jpg', Buffer.from('original'));
  phone.device.gallery.listItems.mockResolvedValue([
    { id: 'content://1', fileName: 'IMG_1.jpg', createdAt: null, durationMs: null },
  ]);
  phone.device.gallery.readOriginal.mockResolvedValue({ uri, location });
  await openGallery();
  fireEvent.press(screen.getByRole('checkbox', { name: 'IMG_1.jpg' }));
  await pressButton('Continue with 1 item');
  phone.device.location.emitPosition({ lat: 1, lng: 2 });
  await pressButton('Import');
}

it("imports the media library's original with its location", async () => {
  await importGalleryPhoto({ lat: 60.1, lng: 24.9 });

  expect([...phone.server.assets.values()]).toMatchObject([
    { lat: 60.1, locationSource: 'embedded', uploadState: 'done' },
  ]);
});

it("never substitutes the device's position for a missing one", async () => {
  await importGalleryPhoto(null);

  expect([...phone.server.assets.values()]).toMatchObject([{ lat: null }]);
});

it('imports the other items when one is unreadable', async () => {
  const { files, gallery } = phone.device;
  const fileNames = ['deleted.jpg', 'readable.jpg'];
  const uri = await files.writeTemporaryFile('readable.jpg', Buffer.from('original'));
  gallery.listItems.mockResolvedValue(
    fileNames.map((fileName) => ({ id: fileName, fileName, createdAt: null, durationMs: null })),
  );
  gallery.readOriginal
    .mockRejectedValueOnce(new Error('ENOENT'))
    .mockResolvedValueOnce({ uri, location: null });
  await openGallery();

  for (const name of fileNames) fireEvent.press(screen.getByRole('checkbox', { name }));
  await pressButton('Continue with 2 items');
  await pressButton('Import');

  expect([...phone.server.assets.values()]).toMatchObject([{ fileName: 'readable.jpg' }]);
  expect(screen.getByText('The file is no longer on this phone.')).toBeOnTheScreen();
});

it('offers the settings when photo access is denied', async () => {
  phone.device.gallery.requestAccess.mockResolvedValue(false);

  await openGallery();

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
