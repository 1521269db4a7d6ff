import sharp from 'sharp';

import { getIllustrationPath } from '@/dev/demo-data/media';
import type { MediaFile } from '@/dev/libraryApi';

/** Generates a 12 MP JPEG whose EXIF location is 60.15 N, 24.9 E. */
export async function generatePhoto(title: string): Promise<MediaFile> {
  const gps = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '60/1 9/1 0/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '24/1 54/1 0/1',
  };
  const buffer = await sharp(getIllustrationPath('bridge-1'))
    .resize(4032, 3024)
    .withExif({ IFD3: gps })
    .jpeg({ quality: 98 })
    .toBuffer();
  return { name: `${title}.JPG`, mimeType: 'image/jpeg', buffer };
}
