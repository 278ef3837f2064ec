import { Asset } from 'expo-asset';
import { ASSET_MODULES, loadCatalogue } from '@assets/generated/documents/assetModules';
import type { BundledAssets } from '@/services/documents/documentAdapters';

export const expoBundledAssets: BundledAssets = {
  getCatalogue: loadCatalogue,

  async resolveUri(fileName) {
    const assetModule = ASSET_MODULES[fileName];
    if (assetModule === undefined) throw new Error(`fileName ${fileName} is not a bundled asset`);
    // In a release this uses no network: Android copies the resource into the cache directory.
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    if (localUri === null) throw new Error(`Asset ${fileName} has no localUri`);
    return localUri;
  },
};
