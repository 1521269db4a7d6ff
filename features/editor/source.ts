import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import {
  loadData,
  Skia,
  type SkImage,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { AppError } from '@/lib/errors';
import { isOnlyCopy } from '@/lib/library/assetFields';
import { downloadServerFile, exportOriginal } from '@/lib/library/deviceCopies';
import type { LibraryAsset } from '@/lib/library/types';
import type { Workspace } from '@/lib/workspace/Workspace';

import type { Size } from './model/geometry';
import { createLabelFonts } from './rendering/labels';

const PREVIEW_LONG_EDGE = 2048;
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

interface PhotoFile {
  uri: string;
  mime: string;
}

interface DecodedPhoto {
  file: PhotoFile;
  /** The full size, as displayed. */
  sourceSize: Size;
  image: SkImage;
}

export interface EditorSource extends DecodedPhoto {
  fonts: SkTypefaceFontProvider;
}

/** The platform's decoder reads HEIC and applies the orientation, and Skia reads its output. */
export async function decodePhoto(file: PhotoFile, maxLongEdge = Infinity): Promise<DecodedPhoto> {
  const context = ImageManipulator.manipulate(file.uri);
  try {
    let bitmap = await context.renderAsync();
    const { width, height } = bitmap;
    if (Math.max(width, height) > maxLongEdge) {
      bitmap.release();
      context.resize(width > height ? { width: maxLongEdge } : { height: maxLongEdge });
      bitmap = await context.renderAsync();
    }
    const format = OPAQUE_MIME_TYPES.includes(file.mime) ? SaveFormat.JPEG : SaveFormat.PNG;
    const { uri } = await bitmap.saveAsync({ format, compress: 1 });
    bitmap.release();
    const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
    if (!image) throw new Error(`Skia cannot decode the ${format} copy.`);
    return { file, image, sourceSize: { width, height } };
  } catch (cause) {
    throw new AppError('photo_unreadable', { cause });
  } finally {
    context.release();
  }
}

async function loadPreview(workspace: Workspace, asset: LibraryAsset): Promise<DecodedPhoto> {
  const uri = asset.deviceCopy
    ? workspace.deviceFiles.getOriginalUri(asset.deviceCopy)
    : await exportOriginal(workspace, asset);
  try {
    return await decodePhoto({ uri, mime: asset.mime }, PREVIEW_LONG_EDGE);
  } catch (error) {
    if (isOnlyCopy(asset) || !asset.remote?.hasPreview) throw error;
    // Android decodes no TIFF, and older versions no HEIC or AVIF.
    const jpegUri = await downloadServerFile(workspace, `/assets/${asset.id}/jpeg`, 'photo.jpg');
    return decodePhoto({ uri: jpegUri, mime: 'image/jpeg' }, PREVIEW_LONG_EDGE);
  }
}

export async function loadEditorSource(
  workspace: Workspace,
  asset: LibraryAsset,
): Promise<EditorSource> {
  const [preview, typeface] = await Promise.all([
    loadPreview(workspace, asset),
    loadData(Montserrat_700Bold, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)),
  ]);
  if (!typeface) throw new Error('Skia cannot read the bundled label font.');
  return { ...preview, fonts: createLabelFonts(typeface) };
}
