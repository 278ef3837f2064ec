import { XML } from 'expo/config-plugins';
import {
  findBackupViolations,
  findDatabaseSizeViolations,
  findPermissionViolations,
} from './androidChecks';

const REQUEST = '<uses-permission android:name="INTERNET"/>';
const REMOVAL = '<uses-permission android:name="INTERNET" tools:node="remove"/>';

const parseManifest = (body) => XML.parseXMLAsync(`<manifest package="test">${body}</manifest>`);

async function mergeManifests(bodyByFilePath) {
  const manifests = Object.entries(bodyByFilePath).map(async ([filePath, body]) => ({
    filePath,
    contents: await parseManifest(body),
  }));
  return findPermissionViolations(await Promise.all(manifests));
}

describe('findPermissionViolations', () => {
  it('accepts a permission that a higher-priority manifest removes', async () => {
    expect(await mergeManifests({ release: REMOVAL, main: REQUEST, library: REQUEST })).toEqual([]);
  });

  it('reports a permission that only a library requests', async () => {
    expect(await mergeManifests({ main: '', library: REQUEST })).toEqual([
      'library has <uses-permission> INTERNET',
    ]);
  });

  it('reports a permission that only a lower-priority manifest removes', async () => {
    expect(await mergeManifests({ main: REQUEST, library: REMOVAL })).toEqual([
      'main has <uses-permission> INTERNET',
    ]);
  });

  it('reports uses-permission-sdk-23, which a uses-permission removal does not match', async () => {
    const library = '<uses-permission-sdk-23 android:name="INTERNET"/>';

    expect(await mergeManifests({ main: REMOVAL, library })).toEqual([
      'library has <uses-permission-sdk-23> INTERNET',
    ]);
  });
});

describe('findBackupViolations', () => {
  it.each([
    ['android:allowBackup="false"', []],
    ['android:allowBackup="true"', ['android:allowBackup is true; expected false']],
    ['', ['android:allowBackup is undefined; expected false']],
  ])('checks <application %s>', async (attribute, expected) => {
    const manifest = await parseManifest(
      `<application android:name=".MainApplication" ${attribute}/>`,
    );

    expect(findBackupViolations(manifest)).toEqual(expected);
  });
});

describe('findDatabaseSizeViolations', () => {
  it.each([
    ['AsyncStorage_db_size_in_MB=64', 0],
    ['AsyncStorage_db_size_in_MB=6', 1],
    ['# AsyncStorage_db_size_in_MB=64', 1],
    ['', 1],
  ])('checks the line "%s"', (line, expectedCount) => {
    expect(findDatabaseSizeViolations(`hermesEnabled=true\n${line}\n`)).toHaveLength(expectedCount);
  });
});
