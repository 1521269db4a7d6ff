import mime from 'mime';

import { MAX_FILE_BYTES } from '@/constants/limits';
import type { AssetKind } from '@/lib/api';
import { AppError } from '@/lib/errors';

function listMimeTypes(extensions: string): string[] {
  return extensions.split(' ').flatMap((extension) => mime.getType(extension) ?? []);
}

const MIME_TYPES_BY_KIND: [AssetKind, string[]][] = [
  ['photo', listMimeTypes('avif bmp gif heic heif jpg png tiff webp')],
  ['video', listMimeTypes('3gp m4v mkv mov mp4 webm')],
  ['document', listMimeTypes('csv doc docx md pdf ppt pptx txt xls xlsx')],
];

export const SUPPORTED_MIME_TYPES = MIME_TYPES_BY_KIND.flatMap(([, mimeTypes]) => mimeTypes);

/**
 * Returns the type of a file, or throws the reason for which the server would refuse it. The
 * server corrects the type from the content after the upload.
 */
export function classifyFile(file: { fileName: string; sizeBytes: number; mime?: string }): {
  kind: AssetKind;
  mime: string;
} {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new AppError('file_too_large');
  if (file.sizeBytes === 0) throw new AppError('file_empty');
  // Pickers often report application/octet-stream, so the extension comes first.
  for (const candidate of [mime.getType(file.fileName), file.mime]) {
    for (const [kind, mimeTypes] of MIME_TYPES_BY_KIND) {
      if (candidate && mimeTypes.includes(candidate)) return { kind, mime: candidate };
    }
  }
  throw new AppError('unsupported_file_type');
}

/** Video players choose their demuxer by the extension. */
export function buildOriginalPath(fileId: string, mimeType: string): string {
  const extension = mimeType === 'video/quicktime' ? 'mov' : mime.getExtension(mimeType);
  return `originals/${fileId}.${extension}`;
}
