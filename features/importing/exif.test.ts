import { readExifLocation, readExifTime } from './exif';

it.each([
  [
    { GPSLatitude: 34.9, GPSLatitudeRef: 'S', GPSLongitude: 70.2, GPSLongitudeRef: 'W' },
    { lat: -34.9, lng: -70.2 },
  ],
  [
    { GPSLatitude: 51.5, GPSLongitude: 0 },
    { lat: 51.5, lng: 0 },
  ],
  [{ GPSLatitude: '', GPSLongitude: '' }, null],
  [null, null],
])('reads the location of %j as %j', (exif, expected) => {
  expect(readExifLocation(exif)).toEqual(expected);
});

it.each([
  [
    { DateTimeOriginal: '2022:08:14 14:12:31', OffsetTimeOriginal: '+03:00' },
    new Date('2022-08-14T11:12:31Z'),
  ],
  [{ DateTimeOriginal: '2022:08:14 14:12:31' }, new Date(2022, 7, 14, 14, 12, 31)],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, undefined],
])('reads the capture time of %j', (exif, expected) => {
  expect(readExifTime(exif)).toEqual(expected);
});
