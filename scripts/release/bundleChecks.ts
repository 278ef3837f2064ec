const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

/**
 * Reports each development or test file among a source map's `sources`, which Expo writes relative
 * to the project root with a leading slash.
 */
export function findBundleViolations(platform: string, sources: readonly string[]): string[] {
  const posixSources = sources.map((source) => source.replaceAll('\\', '/'));
  // With any other path format the pattern would match nothing, and the check would always pass.
  if (!posixSources.includes(ENTRY_SOURCE)) {
    return [`The ${platform} source map does not list ${ENTRY_SOURCE}`];
  }
  return posixSources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
}
