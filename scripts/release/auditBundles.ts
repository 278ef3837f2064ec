import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { runExpo } from '../expoCli';
import { findBundleViolations } from './bundleChecks';

const PLATFORMS = ['android', 'ios'] as const;
const BYTES_PER_MB = 1_000_000;

/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const exportMetadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Exports the release bundles to `outputDirectory`, prints their sizes, and returns their violations. */
export async function auditBundles(outputDirectory: string): Promise<string[]> {
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);

  const readJson = (fileName: string): unknown =>
    JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
  const formatTotalSize = (fileNames: string[]): string => {
    const byteCount = fileNames.reduce(
      (sum, fileName) => sum + statSync(path.join(outputDirectory, fileName)).size,
      0,
    );
    return `${(byteCount / BYTES_PER_MB).toFixed(2)} MB`;
  };

  const { fileMetadata } = exportMetadataSchema.parse(readJson('metadata.json'));
  return PLATFORMS.flatMap((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
    const assetsSize = formatTotalSize(assets.map((asset) => asset.path));
    console.log(
      `${platform}: bundle ${formatTotalSize([bundle])} (${sources.length} modules), assets ${assetsSize}`,
    );
    return findBundleViolations(platform, sources);
  });
}
