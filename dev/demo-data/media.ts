import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PDFDocument, StandardFonts } from 'pdf-lib';

import { runCommand } from '../backend/processes';
import type { MediaFile } from '../libraryApi';

export function getIllustrationPath(name: string): string {
  return path.join(__dirname, 'illustrations', `${name}.jpg`);
}

export async function readIllustration(name: string): Promise<MediaFile> {
  return {
    name: `${name}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await readFile(getIllustrationPath(name)),
  };
}

/** Runs ffmpeg with `ffmpegArguments`, which name no output, and returns the MP4 file. */
export async function encodeVideo(name: string, ffmpegArguments: string[]): Promise<MediaFile> {
  const directory = await mkdtemp(path.join(tmpdir(), 'fieldroom-'));
  try {
    const outputPath = path.join(directory, 'video.mp4');
    await runCommand('ffmpeg', [
      '-v',
      'error',
      ...ffmpegArguments,
      '-movflags',
      '+faststart',
      outputPath,
    ]);
    return { name: `${name}.mp4`, mimeType: 'video/mp4', buffer: await readFile(outputPath) };
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Generates a 30 fps video that pans across an illustration, with wind noise. */
export function generatePanningVideo(illustration: string, seconds: number): Promise<MediaFile> {
  const pan = `scale=1280:-2,format=yuv420p,loop=-1:1,fps=30,crop=960:540:(iw-ow)*t/${seconds}:(ih-oh)*0.35`;
  return encodeVideo(illustration, [
    ...['-framerate', '30', '-i', getIllustrationPath(illustration)],
    ...['-f', 'lavfi', '-i', 'anoisesrc=color=brown:amplitude=0.05:seed=1'],
    ...['-t', String(seconds), '-vf', pan, '-preset', 'veryfast'],
  ]);
}

export async function generateReport(
  title: string,
  illustration: string,
  text: string,
): Promise<MediaFile> {
  const document = await PDFDocument.create();
  const page = document.addPage();
  const image = await document.embedJpg(
    new Uint8Array((await readIllustration(illustration)).buffer),
  );
  page.drawText(title, {
    x: 56,
    y: 760,
    size: 28,
    font: await document.embedFont(StandardFonts.HelveticaBold),
  });
  page.drawText(text, { x: 56, y: 720, size: 13, lineHeight: 20, maxWidth: 480 });
  page.drawImage(image, { x: 56, y: 250, ...image.scaleToFit(480, 360) });
  return {
    name: `${title}.pdf`,
    mimeType: 'application/pdf',
    buffer: Buffer.from(await document.save()),
  };
}

export async function generateNotes(title: string, text: string): Promise<MediaFile> {
  return { name: `${title}.txt`, mimeType: 'text/plain', buffer: Buffer.from(text) };
}
