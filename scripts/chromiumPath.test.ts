import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromiumPath } from './chromiumPath';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'kylver-chromium-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function createExecutable(fileName: string) {
  const executablePath = path.join(directory, fileName);
  writeFileSync(executablePath, '');
  return executablePath;
}

describe('findChromiumPath', () => {
  it('prefers CHROMIUM_PATH to PATH', () => {
    createExecutable('chromium');
    const expectedPath = createExecutable('custom-browser');

    expect(findChromiumPath({ CHROMIUM_PATH: expectedPath, PATH: directory })).toBe(expectedPath);
  });

  it('searches every directory of PATH', () => {
    const expectedPath = createExecutable('chromium-browser');
    const PATH = [path.join(directory, 'empty'), directory].join(path.delimiter);

    expect(findChromiumPath({ PATH })).toBe(expectedPath);
  });

  it('throws when CHROMIUM_PATH does not exist', () => {
    const CHROMIUM_PATH = path.join(directory, 'absent');

    expect(() => findChromiumPath({ CHROMIUM_PATH })).toThrow('absent" does not exist');
  });

  it('throws when PATH has no Chromium', () => {
    expect(() => findChromiumPath({ PATH: directory })).toThrow(
      'install Chromium or set CHROMIUM_PATH',
    );
  });
});
