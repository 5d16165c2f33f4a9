import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { FONT_FAMILIES } from '@/theme/metrics';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTE_COUNT = 6.5 * BYTES_PER_MEGABYTE;

/** Source map paths start with a slash at the repository root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\//;
const FONT_FILE_PATTERN = /\.(ttf|otf)$/;

/** Font file names without the extension. Each face's family name is the name of its file. */
const APP_FONT_NAMES: string[] = [...Object.values(FONT_FAMILIES), 'MaterialCommunityIcons'];

/** expo-router imports this font on Android, whether or not an app uses its native tabs. */
const ROUTER_FONT_NAME = 'MaterialSymbols_400Regular';

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.string(),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export type Bundle = {
  bytecodeByteCount: number;
  assetByteCount: number;
  sourcePaths: string[];
};

/** Reads the output of `expo export` for `platform`. Throws if one of its files is missing. */
export function readBundle(outputDirectory: string, platform: string): Bundle {
  function resolveFile(relativePath: string): string {
    const filePath = path.join(outputDirectory, relativePath);
    if (!existsSync(filePath)) throw new Error(`${filePath} is missing: run "npm run build"`);
    return filePath;
  }

  const metadata = metadataSchema.parse(readJson(resolveFile('metadata.json')));
  const files = metadata.fileMetadata[platform];
  if (files === undefined)
    throw new Error(`metadata.json has no bundle for platform "${platform}"`);

  const assetByteCounts = files.assets.map((asset) => statSync(resolveFile(asset.path)).size);
  return {
    bytecodeByteCount: statSync(resolveFile(files.bundle)).size,
    assetByteCount: assetByteCounts.reduce((total, byteCount) => total + byteCount, 0),
    sourcePaths: sourceMapSchema.parse(readJson(resolveFile(`${files.bundle}.map`))).sources,
  };
}

/** Returns one message per release rule that `bundle` violates. */
export function findBundleViolations({ bytecodeByteCount, sourcePaths }: Bundle): string[] {
  return [
    ...findSourceViolations(sourcePaths),
    ...findSizeViolations(bytecodeByteCount),
    ...findFontViolations(sourcePaths),
  ];
}

export function formatBundleSizes({ bytecodeByteCount, assetByteCount }: Bundle): string {
  return `bytecode ${formatMegabytes(bytecodeByteCount)}, assets ${formatMegabytes(assetByteCount)}`;
}

function findSourceViolations(sourcePaths: string[]): string[] {
  // With another path format, DEVELOPMENT_SOURCE_PATTERN would silently match nothing.
  if (!sourcePaths.includes('/index.tsx')) return ['source map does not list /index.tsx'];

  return sourcePaths
    .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `development source ${sourcePath} is bundled`);
}

function findSizeViolations(bytecodeByteCount: number): string[] {
  if (bytecodeByteCount <= MAX_BYTECODE_BYTE_COUNT) return [];
  return [`bytecodeByteCount ${bytecodeByteCount} exceeds ${MAX_BYTECODE_BYTE_COUNT}`];
}

function findFontViolations(sourcePaths: string[]): string[] {
  const fontNames = sourcePaths
    .filter((sourcePath) => FONT_FILE_PATTERN.test(sourcePath))
    .map((sourcePath) => path.parse(sourcePath).name)
    .filter((name) => name !== ROUTER_FONT_NAME);
  const missingNames = APP_FONT_NAMES.filter((name) => !fontNames.includes(name));
  const unexpectedNames = fontNames.filter((name) => !APP_FONT_NAMES.includes(name));

  return [
    ...missingNames.map((name) => `font ${name} is missing`),
    ...unexpectedNames.map((name) => `unexpected font ${name} is bundled`),
  ];
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}
