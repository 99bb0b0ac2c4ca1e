import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { test as base } from './two-screens.ts';

const SIDE = 480;

/** One grey frame, in the format that Chromium plays as a camera. */
async function videoOf(svg: string): Promise<Buffer> {
  const brightness = await sharp(Buffer.from(svg))
    .resize(SIDE, SIDE)
    .flatten()
    .greyscale()
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((SIDE * SIDE) / 2, 128);
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420\nFRAME\n`),
    brightness,
    noColour,
  ]);
}

/** Playwright gives these tests a browser of their own, and with it a server of their own. */
export const test = base.extend<
  { showToCamera: (svg: string) => Promise<void> },
  { videoFile: string }
>({
  videoFile: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads the fixtures needed from it
    async ({}, provide) => {
      await using folder = await fs.mkdtempDisposable(
        path.join(os.tmpdir(), 'single-shift-camera-'),
      );
      await provide(path.join(folder.path, 'view.y4m'));
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ launchOptions, videoFile }, provide) =>
    provide({
      ...launchOptions,
      args: [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoFile}`,
      ],
    }),
  showToCamera: ({ videoFile }, provide) =>
    provide(async (svg) => fs.writeFile(videoFile, await videoOf(svg))),
});
