import { Asset } from 'expo-asset';
import { expoBundledAssets } from './expoBundledAssets';

/** From Asset.ts: in an Android release `uri` is a resource name, and `localUri` starts as null. */
function mockAsset(download) {
  const asset = { uri: 'assets_generated_documents_extractor', localUri: null };
  asset.downloadAsync = async () => Object.assign(asset, { localUri: await download() });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
}

it('resolves to the local copy of an asset', async () => {
  mockAsset(async () => 'file:///app/cache/ExponentAsset-1f.html');

  expect(await expoBundledAssets.resolveUri('extractor.html')).toBe(
    'file:///app/cache/ExponentAsset-1f.html',
  );
});

it('rejects when the copy fails', async () => {
  mockAsset(() => Promise.reject(new Error('Unable to download asset')));

  await expect(expoBundledAssets.resolveUri('extractor.html')).rejects.toThrow('Unable');
});

it('gives every bundled file its own Android resource name', () => {
  const resourceNames = expoBundledAssets
    .getCatalogue()
    .flatMap(({ fileName, textFileName }) => [fileName, textFileName])
    .map((fileName) => fileName.replace(/\.\w+$|[^a-z0-9_]/g, ''));

  expect(resourceNames).toContain('limitsguide');
  expect(new Set(resourceNames).size).toBe(resourceNames.length);
});
