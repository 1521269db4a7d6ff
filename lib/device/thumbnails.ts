export interface Thumbnail {
  /** A temporary JPEG file. */
  uri: string;
  /** The properties of the source as displayed. */
  source: { width: number; height: number; durationMs: number | null };
}

export interface ThumbnailGenerator {
  createPhotoThumbnail(uri: string): Promise<Thumbnail>;
  createVideoThumbnail(uri: string): Promise<Thumbnail>;
}
