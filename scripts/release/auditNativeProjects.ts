import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { runExpo } from '../expoCli';
import { PROJECT_ROOT } from '../generatedAssets';
import {
  findBackupViolations,
  findDatabaseSizeViolations,
  findPermissionViolations,
  type ManifestFile,
} from './androidChecks';
import { findUsageDescriptionViolations } from './iosChecks';
import { listLibraryManifests } from './libraryManifests';

/** What prebuild reads. It runs on a copy because it replaces android/ and ios/. */
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/constants'];

async function readManifest(filePath: string): Promise<ManifestFile> {
  return { filePath, contents: await AndroidConfig.Manifest.readAndroidManifestAsync(filePath) };
}

async function auditAndroidProject(androidDirectory: string): Promise<string[]> {
  const releaseManifest = await readManifest(
    path.join(androidDirectory, 'app/src/release/AndroidManifest.xml'),
  );
  const mainManifest = await readManifest(
    path.join(androidDirectory, 'app/src/main/AndroidManifest.xml'),
  );
  const libraryManifests = await Promise.all(listLibraryManifests().map(readManifest));
  console.log(`Read the app's 2 Android manifests and ${libraryManifests.length} from libraries`);
  return [
    ...findPermissionViolations([releaseManifest, mainManifest, ...libraryManifests]),
    ...findBackupViolations(mainManifest.contents),
    ...findDatabaseSizeViolations(
      readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8'),
    ),
  ];
}

function auditIosProject(projectDirectory: string): string[] {
  return findUsageDescriptionViolations(
    readFileSync(IOSConfig.Paths.getInfoPlistPath(projectDirectory), 'utf8'),
    readFileSync(IOSConfig.Paths.getPBXProjectPath(projectDirectory), 'utf8'),
  );
}

/** Generates the native projects in `projectDirectory`, and returns their violations. */
export async function auditNativeProjects(projectDirectory: string): Promise<string[]> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', projectDirectory, '--no-install']);
  return [
    ...(await auditAndroidProject(path.join(projectDirectory, 'android'))),
    ...auditIosProject(projectDirectory),
  ];
}
