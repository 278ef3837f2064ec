import { findBundleViolations } from './bundleChecks';

it("accepts the app's sources and a library's own dev directory", () => {
  const sources = ['/index.ts', '/src/App.tsx', '/node_modules/library/dev/index.js'];

  expect(findBundleViolations('ios', sources)).toEqual([]);
});

it.each(['/dev/previewStorage.ts', '/test/fixtures/cases/duty.json', '/src/App.test.tsx'])(
  'reports %s',
  (source) => {
    expect(findBundleViolations('ios', ['/index.ts', source])).toEqual([
      `The ios bundle contains ${source}`,
    ]);
  },
);

it('reports a source with Windows separators', () => {
  expect(findBundleViolations('ios', ['/index.ts', '/dev\\index.tsx'])).toHaveLength(1);
});

it('reports a source map in another path format', () => {
  expect(findBundleViolations('ios', ['/home/calco/index.ts'])).toEqual([
    'The ios source map does not list /index.ts',
  ]);
});
