import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

type Environment = Record<string, string | undefined>;

/** Returns `CHROMIUM_PATH` if it is set, and otherwise the first Chromium executable on `PATH`. */
export function findChromiumPath({ CHROMIUM_PATH, PATH = '' }: Environment = process.env): string {
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH "${CHROMIUM_PATH}" does not exist`);
  }

  const executablePath = PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath !== undefined) return executablePath;

  throw new Error(
    `PATH has none of ${EXECUTABLE_NAMES.join(', ')}: install Chromium or set CHROMIUM_PATH`,
  );
}
