/** Formats as mm:ss.mmm, or h:mm:ss.mmm from one hour. */
export function formatTimecode(seconds: number): string {
  const totalMs = Math.round(seconds * 1000);
  const hours = Math.floor(totalMs / 3_600_000);
  const minutes = String(Math.floor(totalMs / 60_000) % 60).padStart(2, '0');
  const timecode = `${minutes}:${((totalMs % 60_000) / 1000).toFixed(3).padStart(6, '0')}`;
  return hours > 0 ? `${hours}:${timecode}` : timecode;
}
