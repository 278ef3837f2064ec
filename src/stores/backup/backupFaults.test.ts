import { createOneLegDuty } from '@test/roster/entryBuilders';
import {
  addDocument,
  createBackupFile,
  createProgressOptions,
  readAllData,
  restoreBackupFile,
} from '@test/storage/backupDriver';
import { createTestApp } from '@test/storage/createTestApp';
import { createUsedApp } from '@test/storage/createUsedApp';
import { createSampleRecord } from '@test/storage/sampleRecords';

const FILE_STORE_METHODS = ['stageCopy', 'commitStagedFile', 'clearStaging', 'deleteDocumentFile'];

/** Runs `task` on a restarted app whose storage and file calls fail as `isFaulty` says. */
async function runWithFaults(adapters, isFaulty, task) {
  let callCount = 0;
  const shouldFail = () => isFaulty(callCount++);
  const faultyMethods = FILE_STORE_METHODS.map((method) => [
    method,
    (...parameters) =>
      shouldFail()
        ? Promise.reject(new Error(`Injected fault in ${method}`))
        : adapters.fileStore[method](...parameters),
  ]);
  const fileStore = { ...adapters.fileStore, ...Object.fromEntries(faultyMethods) };
  adapters.storage.shouldFail = adapters.fileTransfer.shouldFail = shouldFail;
  const result = await task(createTestApp({ ...adapters, fileStore }));
  adapters.storage.shouldFail = adapters.fileTransfer.shouldFail = () => false;
  return { result, callCount };
}

async function createOtherPhone() {
  const app = createTestApp();
  await app.stores.roster.getState().write({ save: [createOneLegDuty('own', '2027-01-20')] });
  await app.stores.historyActions.saveRecord(createSampleRecord('rest', 'own-record'));
  await addDocument(app, 'own-document', 'Outro manual');
  return app.adapters;
}

describe.each([
  ['fails', (faultIndex) => (callIndex) => callIndex === faultIndex],
  ['is the first after a kill', (faultIndex) => (callIndex) => callIndex >= faultIndex],
])('when each storage and file call in turn %s', (_, createFault) => {
  it('a restore loses nothing, and is complete once it reports success', async () => {
    const backupFile = await createBackupFile(await createUsedApp());
    const restore = (app) => restoreBackupFile(app, backupFile);
    const referencePhone = await createOtherPhone();
    const ownData = await readAllData(referencePhone);
    const { callCount } = await runWithFaults(referencePhone, () => false, restore);
    const mergedData = await readAllData(referencePhone);

    expect(callCount).toBeGreaterThan(50);
    for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
      const adapters = await createOtherPhone();
      const { result } = await runWithFaults(adapters, createFault(faultIndex), restore);
      const dataAfterFault = await readAllData(adapters);
      if (!result.ok) await restore(createTestApp(adapters));

      expect(dataAfterFault).toMatchObject({
        entries: expect.arrayContaining(ownData.entries),
        history: expect.arrayContaining(ownData.history),
        importedDocuments: expect.arrayContaining(ownData.importedDocuments),
        files: expect.arrayContaining(ownData.files),
      });
      expect(await readAllData(adapters)).toEqual(mergedData);
    }
  });

  it('a backup saves a whole file or none, as it reports', async () => {
    const backUp = ({ stores }) => stores.backupActions.backUp(createProgressOptions());
    const reference = await createUsedApp();
    const originalData = await readAllData(reference.adapters);
    const { callCount } = await runWithFaults(reference.adapters, () => false, backUp);

    expect(callCount).toBeGreaterThan(30);
    for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
      const { adapters } = await createUsedApp();
      const { result } = await runWithFaults(adapters, createFault(faultIndex), backUp);
      const restoredData = [];
      for (const file of adapters.fileTransfer.savedFiles.values()) {
        const emptyApp = createTestApp();
        await restoreBackupFile(emptyApp, file);
        restoredData.push(await readAllData(emptyApp.adapters));
      }

      expect(restoredData).toEqual(result.ok ? [originalData] : []);
      expect(await readAllData(adapters)).toEqual(originalData);
    }
  });
});
