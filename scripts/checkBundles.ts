// Checks the output of `npm run build`. Usage: npx tsx scripts/checkBundles.ts [outputDirectory]
import { findBundleViolations, formatBundleSizes, readBundle } from './bundleInspection';

const outputDirectory = process.argv[2] ?? 'dist';

for (const platform of ['ios', 'android']) {
  const bundle = readBundle(outputDirectory, platform);
  console.log(`${platform}: ${formatBundleSizes(bundle)}`);

  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
