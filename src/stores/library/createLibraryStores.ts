import type { StoreDependencies } from '@/stores/storeDependencies';

export type LibraryStores = object;

export function createLibraryStores(dependencies: StoreDependencies): LibraryStores {
  void dependencies;
  return {};
}
