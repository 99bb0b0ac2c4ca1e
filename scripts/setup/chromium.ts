import { delimiter, join } from 'node:path';
import { Failure } from '../failure.ts';
import { probe } from '../process/run.ts';
import { findOrInstall, fromApt } from './installers.ts';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Gives the path of a Chromium that can draw Japanese. */
export async function prepareChromium(): Promise<string> {
  const path = await findOrInstall({
    find: findChromium,
    installers: [fromApt('chromium')],
    advice:
      'The browser tests need Chromium or Chrome. Install one (on Debian: ' +
      '`sudo apt-get install chromium`), or set CHROMIUM_PATH to its program.',
  });
  // macOS comes with Japanese fonts.
  if (process.platform !== 'darwin') {
    await findOrInstall({
      find: findJapaneseFonts,
      installers: [fromApt('fontconfig', 'fonts-noto-cjk')],
      advice:
        'The browser tests need a Japanese font. Install one (on Debian: ' +
        '`sudo apt-get install fontconfig fonts-noto-cjk`).',
    });
  }
  return path;
}

async function findChromium(): Promise<string | undefined> {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (await runs(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Failure(`CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not run.`);
  }
  const onPath = PROGRAM_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  for (const path of [...onPath, ...MACOS_PATHS]) {
    if (await runs(path)) return path;
  }
  return undefined;
}

async function runs(program: string): Promise<boolean> {
  return (await probe({ argv: [program, '--version'] })) !== undefined;
}

async function findJapaneseFonts(): Promise<string | undefined> {
  return (await probe({ argv: ['fc-list', ':lang=ja', 'file'] }))?.match(/^\/.*/m)?.[0];
}
