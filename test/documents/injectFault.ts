import type { FakeAdapters } from '@test/fakes/createFakeAdapters';

const STORAGE_METHODS = ['getAllKeys', 'getItem', 'getItems', 'setItem', 'removeItem'];
const FILE_METHODS = [
  'readText',
  'readBase64',
  'stageCopy',
  'stageText',
  'commitStagedFile',
  'clearStaging',
  'deleteDocumentFile',
];

/** Returns adapters over the same data, whose storage and file calls fail while `shouldFail`. */
export function injectFault(
  adapters: FakeAdapters,
  shouldFail: (method: string) => boolean,
): FakeAdapters {
  function wrapMethods(target, methods: string[]) {
    const wrappers = methods.map((method) => [
      method,
      async (...parameters) => {
        if (shouldFail(method)) throw new Error(`Injected fault in ${method}`);
        return target[method](...parameters);
      },
    ]);
    return { ...target, ...Object.fromEntries(wrappers) };
  }
  return {
    ...adapters,
    storage: wrapMethods(adapters.storage, STORAGE_METHODS),
    fileStore: wrapMethods(adapters.fileStore, FILE_METHODS),
  };
}
