/** iOS lets an app ask for a permission only if Info.plist has its usage description. */
const USAGE_DESCRIPTION_PATTERN = /<key>(\w+UsageDescription)<\/key>\s*(?:<string>([^<]*))?/g;

/** expo-dev-launcher's build phase deletes a local network description that names the launcher. */
const DEV_LAUNCHER_NAME = 'Expo Dev Launcher';
const STRIP_PHASE_NAME = `[${DEV_LAUNCHER_NAME}] Strip Local Network Keys for Release`;

/** Reports each usage description that a Release build keeps. Both parameters are file contents. */
export function findUsageDescriptionViolations(infoPlist: string, xcodeProject: string): string[] {
  const isStripped = ([, key, description = '']: RegExpMatchArray): boolean =>
    key === 'NSLocalNetworkUsageDescription' &&
    description.includes(DEV_LAUNCHER_NAME) &&
    xcodeProject.includes(STRIP_PHASE_NAME);

  return [...infoPlist.matchAll(USAGE_DESCRIPTION_PATTERN)]
    .filter((match) => !isStripped(match))
    .map(([, key]) => `Info.plist has ${key}`);
}
