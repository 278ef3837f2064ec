import { findUsageDescriptionViolations } from './iosChecks';

const PROJECT_WITH_STRIP_PHASE =
  'name = "[Expo Dev Launcher] Strip Local Network Keys for Release";';
const LOCAL_NETWORK_KEY = 'NSLocalNetworkUsageDescription';
const LAUNCHER_TEXT = 'Expo Dev Launcher uses the local network.';

const createEntry = (key, value) => `<key>${key}</key>\n    <string>${value}</string>`;

it('accepts the local network description that the build phase strips', () => {
  const infoPlist =
    createEntry('CFBundleName', 'Calço') + createEntry(LOCAL_NETWORK_KEY, LAUNCHER_TEXT);

  expect(findUsageDescriptionViolations(infoPlist, PROJECT_WITH_STRIP_PHASE)).toEqual([]);
});

it.each([
  ['another permission', 'NSCameraUsageDescription', LAUNCHER_TEXT, PROJECT_WITH_STRIP_PHASE],
  ['a custom local network description', LOCAL_NETWORK_KEY, 'Rede', PROJECT_WITH_STRIP_PHASE],
  ["the launcher's description without the build phase", LOCAL_NETWORK_KEY, LAUNCHER_TEXT, ''],
])('reports %s', (_name, key, description, xcodeProject) => {
  expect(findUsageDescriptionViolations(createEntry(key, description), xcodeProject)).toEqual([
    `Info.plist has ${key}`,
  ]);
});
