import type { StoreDependencies } from '@/stores/storeDependencies';

export type LogbookStores = object;

export function createLogbookStores(dependencies: StoreDependencies): LogbookStores {
  void dependencies;
  return {};
}
