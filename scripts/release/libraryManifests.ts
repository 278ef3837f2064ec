import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { PROJECT_ROOT } from '../generatedAssets';

/** A library's manifests for the release build type, in descending priority. */
const MANIFEST_PATHS = [
  'src/release/AndroidManifest.xml',
  'src/main/AndroidManifest.xml',
  // Some React Native libraries select this one for Android Gradle Plugin 7.3 and later.
  'src/main/AndroidManifestNew.xml',
];

const gradleProjectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(gradleProjectSchema) })),
});
const reactNativeConfigSchema = z.object({
  reactNativePath: z.string(),
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: gradleProjectSchema }) }),
  ),
});

function runAutolinking(command: string): unknown {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** Returns the manifest paths of React Native and of every library that autolinking adds. */
export function listLibraryManifests(): string[] {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve'));
  const { reactNativePath, dependencies } = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config'),
  );
  const sourceDirectories = new Set([
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    path.join(reactNativePath, 'ReactAndroid'),
  ]);
  return [...sourceDirectories]
    .flatMap((directory) =>
      MANIFEST_PATHS.map((manifestPath) => path.join(directory, manifestPath)),
    )
    .filter((filePath) => existsSync(filePath));
}
