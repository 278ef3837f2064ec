import { auditBundles } from './release/auditBundles';
import { auditNativeProjects } from './release/auditNativeProjects';
import { withTemporaryDirectory } from './temporaryDirectory';

/** Checks what can be known about the release builds without the Android SDK or Xcode. */
async function auditRelease(): Promise<void> {
  const violations = [
    ...(await withTemporaryDirectory(auditNativeProjects)),
    ...(await withTemporaryDirectory(auditBundles)),
  ];
  if (violations.length > 0) throw new Error(['Release audit failed:', ...violations].join('\n  '));
  console.log('Release audit passed');
}

auditRelease().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
