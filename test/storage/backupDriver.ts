import { BACKED_UP_STORES } from '@/stores/backup/backupFormat';
import { createTestApp } from './createTestApp';

export const createProgressOptions = () => ({
  signal: new AbortController().signal,
  onProgress: () => undefined,
});

/** Resolves to the bytes of a backup of `app`. */
export async function createBackupFile({ adapters, stores }) {
  const { value } = await stores.backupActions.backUp(createProgressOptions());
  return adapters.fileTransfer.savedFiles.get(value.fileName);
}

/** Restores `file`, accepting the review as it opens. */
export function restoreBackupFile({ adapters, stores }, file, options = {}) {
  adapters.fileTransfer.queueFile('backup.zip', file);
  return stores.backupActions.restore({
    ...createProgressOptions(),
    review: async (_content, isAppEmpty) => ({ replacesSettings: isAppEmpty }),
    ...options,
  });
}

export async function addDocument({ adapters, stores }, id, content) {
  const names = { fileName: `${id}.document`, textFileName: `${id}.txt` };
  const { files, getDocumentUri } = adapters.fileStore;
  files.set(getDocumentUri(names.fileName), Buffer.from(content));
  files.set(getDocumentUri(names.textFileName), Buffer.from(`Texto de ${id}`));
  await stores.importedDocuments.getState().save({
    id,
    title: `Manual ${id}`,
    ...names,
    pageCount: 1,
    byteCount: content.length,
    hasText: true,
    importedAt: '2027-03-01T12:00:00.000Z',
    status: 'ready',
  });
}

/** Restarts on `adapters`, and returns all that the user has: each store, the roster, the files. */
export async function readAllData(adapters) {
  const { stores, readEntries } = createTestApp(adapters);
  await stores.documentActions.cleanUpOnce();
  const data = { entries: await readEntries() };
  for (const { name } of BACKED_UP_STORES) {
    await stores[name].getState().load();
    const { items, value } = stores[name].getState();
    data[name] = items ?? value;
  }
  const { files, getDocumentUri, listFileNames } = adapters.fileStore;
  data.files = listFileNames().documents.map((name) => [
    name,
    files.get(getDocumentUri(name)).toString('base64'),
  ]);
  return data;
}
