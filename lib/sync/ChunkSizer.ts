import { KIB, MIB } from '@/constants/limits';

const MIN_CHUNK_BYTES = 64 * KIB;
const INITIAL_CHUNK_BYTES = 512 * KIB;
export const MAX_CHUNK_BYTES = 8 * MIB;
const FAST_CHUNK_DURATION_MS = 3000;

/** Adapts the chunk size to the link's speed and to the body limit of any proxy. */
export class ChunkSizer {
  sizeBytes = INITIAL_CHUNK_BYTES;
  private maxSizeBytes = MAX_CHUNK_BYTES;

  recordSuccess(chunkBytes: number, durationMs: number): void {
    if (chunkBytes >= this.sizeBytes && durationMs < FAST_CHUNK_DURATION_MS) {
      this.sizeBytes = Math.min(this.sizeBytes * 2, this.maxSizeBytes);
    }
  }

  /** Halves the size after a failed chunk. Returns false when the chunk was already minimal. */
  reduceSize(chunkBytes: number, { isBodyLimit }: { isBodyLimit: boolean }): boolean {
    if (chunkBytes <= MIN_CHUNK_BYTES) return false;
    this.sizeBytes = Math.max(Math.floor(chunkBytes / 2), MIN_CHUNK_BYTES);
    if (isBodyLimit) this.maxSizeBytes = this.sizeBytes;
    return true;
  }

  /** A 502 can also mean a restarting server, so a detected limit lasts for one file only. */
  resetLimit(): void {
    this.maxSizeBytes = MAX_CHUNK_BYTES;
  }
}
