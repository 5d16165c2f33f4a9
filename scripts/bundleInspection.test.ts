import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  findBundleViolations,
  formatBundleSizes,
  readBundle,
  type Bundle,
} from './bundleInspection';

const VALID_SOURCE_PATHS = [
  '/index.tsx',
  '/node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '/node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '/node_modules/@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf',
  '/node_modules/@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf',
  '/node_modules/@expo/vector-icons/build/vendor/Fonts/MaterialCommunityIcons.ttf',
];

function buildBundle(overrides: Partial<Bundle> = {}): Bundle {
  return {
    bytecodeByteCount: 5_120_000,
    assetByteCount: 2_300_000,
    sourcePaths: VALID_SOURCE_PATHS,
    ...overrides,
  };
}

function buildBundleWithSource(sourcePath: string) {
  return buildBundle({ sourcePaths: [...VALID_SOURCE_PATHS, sourcePath] });
}

describe('findBundleViolations', () => {
  it('accepts bytecode of exactly 6.5 MB', () => {
    expect(findBundleViolations(buildBundle({ bytecodeByteCount: 6_500_000 }))).toEqual([]);
  });

  it('reports bytecode one byte over 6.5 MB', () => {
    expect(findBundleViolations(buildBundle({ bytecodeByteCount: 6_500_001 }))).toEqual([
      'bytecodeByteCount 6500001 exceeds 6500000',
    ]);
  });

  it.each([
    ['/dev/fakeBilling.ts', 'development source /dev/fakeBilling.ts is bundled'],
    ['/tests/support/builders.ts', 'development source /tests/support/builders.ts is bundled'],
    ['/node_modules/@expo/vector-icons/Ionicons.ttf', 'unexpected font Ionicons is bundled'],
    ['/assets/Runic.otf', 'unexpected font Runic is bundled'],
  ])('reports %s', (sourcePath, expectedViolation) => {
    expect(findBundleViolations(buildBundleWithSource(sourcePath))).toEqual([expectedViolation]);
  });

  it.each([
    '/src/services/device/deviceClock.ts',
    '/node_modules/library/dev/index.js',
    '/node_modules/@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf',
  ])('accepts %s', (sourcePath) => {
    expect(findBundleViolations(buildBundleWithSource(sourcePath))).toEqual([]);
  });

  it('reports a missing font', () => {
    const sourcePaths = VALID_SOURCE_PATHS.filter((sourcePath) => !sourcePath.includes('Italic'));

    expect(findBundleViolations(buildBundle({ sourcePaths }))).toEqual([
      'font Lora_400Regular_Italic is missing',
    ]);
  });

  it('reports source paths that do not start at the repository root', () => {
    const sourcePaths = VALID_SOURCE_PATHS.map((sourcePath) => `/kylver${sourcePath}`);

    expect(findBundleViolations(buildBundle({ sourcePaths }))).toEqual([
      'source map does not list /index.tsx',
    ]);
  });
});

describe('formatBundleSizes', () => {
  it('formats both sizes in megabytes', () => {
    expect(formatBundleSizes(buildBundle())).toBe('bytecode 5.12 MB, assets 2.30 MB');
  });
});

describe('readBundle', () => {
  const IOS_EXPORT_FILES = {
    'metadata.json': JSON.stringify({
      fileMetadata: { ios: { bundle: 'index.hbc', assets: [{ path: 'font' }, { path: 'image' }] } },
    }),
    'index.hbc': '12345678',
    'index.hbc.map': JSON.stringify({ sources: ['/index.tsx'] }),
    font: '123',
    image: '12',
  };
  let outputDirectory: string;

  beforeEach(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'kylver-export-'));
    for (const [fileName, content] of Object.entries(IOS_EXPORT_FILES)) {
      writeFileSync(path.join(outputDirectory, fileName), content);
    }
  });

  afterEach(() => rmSync(outputDirectory, { recursive: true }));

  it('reads the sizes and source paths of a platform', () => {
    expect(readBundle(outputDirectory, 'ios')).toEqual({
      bytecodeByteCount: 8,
      assetByteCount: 5,
      sourcePaths: ['/index.tsx'],
    });
  });

  it('throws for a platform that was not exported', () => {
    expect(() => readBundle(outputDirectory, 'android')).toThrow(
      'metadata.json has no bundle for platform "android"',
    );
  });

  it.each(Object.keys(IOS_EXPORT_FILES))('throws when %s is missing', (fileName) => {
    rmSync(path.join(outputDirectory, fileName));

    expect(() => readBundle(outputDirectory, 'ios')).toThrow(`${fileName} is missing`);
  });
});
