import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');
export const GENERATED_ASSETS_DIRECTORY = path.join(PROJECT_ROOT, 'assets', 'generated');

/**
 * Runs `generate` on an empty assets/generated/<name>/, unless the last complete run there had the
 * same `inputFiles` with the same contents.
 */
export async function generateIfOutdated(
  name: string,
  inputFiles: readonly string[],
  generate: (outputDirectory: string) => Promise<void>,
): Promise<void> {
  const outputDirectory = path.join(GENERATED_ASSETS_DIRECTORY, name);
  const digestFile = path.join(outputDirectory, 'inputs.sha256');
  const hash = createHash('sha256');
  for (const inputFile of inputFiles) hash.update(inputFile).update(readFileSync(inputFile));
  const digest = hash.digest('hex');
  if (existsSync(digestFile) && readFileSync(digestFile, 'utf8') === digest) return;

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  await generate(outputDirectory);
  writeFileSync(digestFile, digest);
}
