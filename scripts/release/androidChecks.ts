import { AndroidConfig } from 'expo/config-plugins';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const DATABASE_SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';
const MIN_DATABASE_SIZE_MB = 64;

export interface ManifestFile {
  filePath: string;
  contents: Manifest;
}

/**
 * Reports each permission that survives Gradle's manifest merge. `manifests` are in descending
 * priority: `tools:node="remove"` removes a permission from the manifests after it.
 */
export function findPermissionViolations(manifests: readonly ManifestFile[]): string[] {
  const removedElements = new Set<string>();
  const violations: string[] = [];
  for (const { filePath, contents } of manifests) {
    for (const tag of ['uses-permission', 'uses-permission-sdk-23'] as const) {
      for (const { $: attributes } of contents.manifest[tag] ?? []) {
        const element = `<${tag}> ${attributes['android:name']}`;
        if (attributes['tools:node'] === 'remove') removedElements.add(element);
        if (!removedElements.has(element)) violations.push(`${filePath} has ${element}`);
      }
    }
  }
  return violations;
}

export function findBackupViolations(mainManifest: Manifest): string[] {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest);
  const allowBackup = application.$['android:allowBackup'];
  return allowBackup === 'false' ? [] : [`android:allowBackup is ${allowBackup}; expected false`];
}

export function findDatabaseSizeViolations(gradleProperties: string): string[] {
  const sizeMb = gradleProperties.match(new RegExp(`^${DATABASE_SIZE_PROPERTY}=(\\d+)`, 'm'))?.[1];
  return Number(sizeMb) >= MIN_DATABASE_SIZE_MB
    ? []
    : [`${DATABASE_SIZE_PROPERTY} is ${sizeMb}; expected at least ${MIN_DATABASE_SIZE_MB}`];
}
