import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createDuty, createLeg, createOneLegDuty } from '@test/roster/entryBuilders';
import { createRosterArbitrary } from '@test/roster/rosterArbitrary';
import {
  addDocument,
  createBackupFile,
  createProgressOptions,
  readAllData,
  restoreBackupFile,
} from '@test/storage/backupDriver';
import { createTestApp } from '@test/storage/createTestApp';
import { createUsedApp } from '@test/storage/createUsedApp';
import { SAMPLE_RECORDS } from '@test/storage/sampleRecords';
import { toEntryReference } from '@/stores/roster/storedChange';

let usedApp;
let backupFile;

beforeEach(async () => {
  usedApp = await createUsedApp();
  backupFile = await createBackupFile(usedApp);
});

describe('a backup restored into an empty app', () => {
  /** A PDF can contain the signatures of ZIP's own records. */
  const contentArbitrary = fc
    .array(fc.oneof(fc.uint8Array(), fc.constantFrom('PK\x03\x04', 'PK\x07\x08', 'PK\x05\x06')))
    .map((parts) => Buffer.concat(parts.map((part) => Buffer.from(part))));
  const recordArbitrary = fc.record({
    sample: fc.constantFrom(...Object.values(SAMPLE_RECORDS)),
    title: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
  });

  it('equals the original, whatever it holds', () =>
    fc.assert(
      fc.asyncProperty(
        createRosterArbitrary('B'),
        fc.array(recordArbitrary, { maxLength: 5 }),
        fc.array(contentArbitrary, { maxLength: 2 }),
        async ({ entries, settings }, records, contents) => {
          const original = await createUsedApp();
          const { stores } = original;
          await stores.settings.getState().update(() => settings);
          await stores.roster.getState().write({ save: entries });
          for (const [index, { sample, title }] of records.entries()) {
            await stores.historyActions.saveRecord({ ...sample, id: `record-${index}`, title });
          }
          for (const [index, content] of contents.entries()) {
            await addDocument(original, `document-${index}`, content);
          }
          const emptyApp = createTestApp();
          await restoreBackupFile(emptyApp, await createBackupFile(original));

          expect(await readAllData(emptyApp.adapters)).toEqual(
            await readAllData(original.adapters),
          );
        },
      ),
      { numRuns: 40 },
    ));

  it('keeps a document of several chunks whole', async () => {
    await addDocument(usedApp, 'large', Buffer.alloc(700_000, 'Calço'));
    const emptyApp = createTestApp();
    await restoreBackupFile(emptyApp, await createBackupFile(usedApp));

    expect(await readAllData(emptyApp.adapters)).toEqual(await readAllData(usedApp.adapters));
  });

  /** The fixture is a released format. It is never regenerated. */
  it('opens from format version 1', async () => {
    const emptyApp = createTestApp();
    await restoreBackupFile(emptyApp, readFileSync('test/fixtures/backup-v1.zip'));

    expect(await readAllData(emptyApp.adapters)).toMatchObject({
      settings: { applicableRegulation: 'B', postFlightDomesticMin: 40 },
      entries: [
        { id: 'january', activities: [{ origin: { icao: 'SBGR' } }] },
        { id: 'february' },
        { kind: 'dayOff' },
        { activities: [{ origin: { icao: 'SBBE' } }] },
      ],
      history: expect.arrayContaining([expect.objectContaining({ title: 'Táxi aéreo' })]),
      customAirports: [{ name: 'Fazenda Três Ipês' }],
      highlights: [{ highlights: [{ text: 'Tripulação simples' }] }],
      files: expect.arrayContaining([
        ['m1-mgo.document', Buffer.from('Conteúdo do manual').toString('base64')],
      ]),
    });
  });
});

describe('a backup restored into a used app', () => {
  async function restoreOverOwnData(entries, options) {
    const app = createTestApp();
    await app.stores.settings
      .getState()
      .update((defaults) => ({ ...defaults, applicableRegulation: 'law' }));
    await app.stores.roster.getState().write({ save: entries });
    await restoreBackupFile(app, backupFile, options);
    return readAllData(app.adapters);
  }

  it('changes nothing in the app that it came from', async () => {
    const dataBefore = await readAllData(usedApp.adapters);
    await restoreBackupFile(usedApp, backupFile);

    expect(await readAllData(usedApp.adapters)).toEqual(dataBefore);
  });

  it('keeps the entries of both', async () => {
    const { entries } = await restoreOverOwnData([createOneLegDuty('own', '2027-01-20')]);

    expect(entries.slice(0, 3).map(({ id }) => id)).toEqual(['january', 'own', 'february']);
  });

  it('counts once a duty that both phones have under different ids', async () => {
    const leg = createLeg('2027-01-10T11:20', '2027-01-10T12:20');
    const { entries } = await restoreOverOwnData([createDuty('own', '2027-01-10T10:15', [leg])]);

    expect(entries.slice(0, 2).map(({ id }) => id)).toEqual(['own', 'february']);
  });

  it('keeps an edit that moved an entry to another year', async () => {
    const { entries } = await restoreOverOwnData([createOneLegDuty('january', '2029-01-10')]);

    expect(entries.filter(({ id }) => id === 'january')).toMatchObject([
      { reportUtc: '2029-01-10T10:00:00.000Z' },
    ]);
  });

  it('keeps its settings, and adds the hours of earlier months', async () => {
    const { settings } = await restoreOverOwnData([createOneLegDuty('own', '2027-01-20')]);

    expect(settings).toMatchObject({
      applicableRegulation: 'law',
      postFlightDomesticMin: 30,
      priorHours: { '2026-12': { flightMin: 4200 } },
    });
  });

  it('takes the settings of the backup when the user chooses them', async () => {
    const { settings } = await restoreOverOwnData([createOneLegDuty('own', '2027-01-20')], {
      review: async () => ({ replacesSettings: true }),
    });

    expect(settings).toMatchObject({ applicableRegulation: 'B', postFlightDomesticMin: 40 });
  });

  it('repairs a record and a document that are damaged on the phone', async () => {
    const { adapters } = usedApp;
    const dataBefore = await readAllData(adapters);
    adapters.storage.entries.set('document:m1-mgo', '{"ver');
    adapters.storage.entries.set(`calculation:${SAMPLE_RECORDS.taxi.id}`, '{"ver');
    await restoreBackupFile(createTestApp(adapters), backupFile);

    expect(await readAllData(adapters)).toEqual(dataBefore);
  });

  it('brings back what was deleted since', async () => {
    const dataBefore = await readAllData(usedApp.adapters);
    const { roster, historyActions, documentActions } = usedApp.stores;
    await roster.getState().write({ remove: [toEntryReference(dataBefore.entries[0])] });
    await historyActions.deleteRecord(SAMPLE_RECORDS.flight);
    await documentActions.cleanUpOnce();
    await documentActions.deleteDocument(dataBefore.importedDocuments[0]);
    await restoreBackupFile(usedApp, backupFile);
    await documentActions.purgeDeletedDocuments();

    expect(await readAllData(usedApp.adapters)).toEqual(dataBefore);
  });
});

describe('a file that cannot be restored', () => {
  /** Rewrites the backup's texts, with correct checksums. */
  function editBackup(pattern, replacement) {
    const files = Object.entries(unzipSync(backupFile)).map(([name, bytes]) => [
      name,
      strToU8(strFromU8(bytes).replace(pattern, replacement)),
    ]);
    return zipSync(Object.fromEntries(files), { level: 0 });
  }

  it.each([
    ['an empty file', 'foreign', () => ''],
    ['a text file', 'foreign', () => 'Data;Origem;Destino\n09/01/2024;SBSP;SBRJ\n'.repeat(3)],
    ['another archive', 'foreign', () => zipSync({ 'escala.csv': strToU8('Data;Origem') })],
    ['a truncated backup', 'damaged', () => backupFile.subarray(0, -300)],
    ['an invalid value', 'damaged', () => editBackup('single', 'solo')],
    ['a file name outside its directory', 'damaged', () => editBackup('m1-mgo.txt', '../m1.txt')],
    ['a later layout', 'newer', () => editBackup('{"version":1,', '{"version":2,')],
    ['a later store version', 'newer', () => editBackup('\\"version\\":2', '\\"version\\":9')],
    ['an unknown store', 'newer', () => editBackup('"settings"', '"payslips"')],
  ])('is refused with no change: %s', async (_, errorCode, createFile) => {
    const app = createTestApp();
    const result = await restoreBackupFile(app, createFile());

    expect([result.errorCode, app.adapters.storage.entries.size]).toEqual([errorCode, 0]);
  });

  it('is refused, or restores the same data, with any one bit changed', async () => {
    const originalData = await readAllData(usedApp.adapters);
    const byteIndexArbitrary = fc.oneof(
      fc.nat(backupFile.length - 1),
      // The central directory, which no checksum covers.
      fc.integer({ min: backupFile.indexOf('PK\x01\x02'), max: backupFile.length - 1 }),
    );
    await fc.assert(
      fc.asyncProperty(byteIndexArbitrary, fc.nat(7), async (byteIndex, bitIndex) => {
        const file = Buffer.from(backupFile);
        file[byteIndex] ^= 1 << bitIndex;
        const app = createTestApp();
        const result = await restoreBackupFile(app, file);

        if (result.ok) expect(await readAllData(app.adapters)).toEqual(originalData);
        else expect(app.adapters.storage.entries.size).toBe(0);
      }),
    );
  });

  it('is refused by its size before it is read', async () => {
    const app = createTestApp();
    app.adapters.fileTransfer.queueFile('video.mp4', '', { byteCount: 3 * 1024 ** 3 });

    expect(await restoreBackupFile(app, '')).toEqual({ ok: false, errorCode: 'tooLarge' });
  });
});

describe('backing up', () => {
  it('leaves no file and no date when cancelled', async () => {
    const { adapters, stores } = await createUsedApp();
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.5 && controller.abort();
    await stores.backupActions.backUp({ signal: controller.signal, onProgress });

    expect(adapters.fileTransfer.savedFiles.size).toBe(0);
    expect(adapters.fileStore.listFileNames().staged).toEqual([]);
    expect(stores.lastBackup.getState().value).toBeNull();
  });

  it('counts the damaged entries that it leaves out', async () => {
    usedApp.adapters.storage.entries.set('calculation:damaged', '{"version":1,"val');
    const { value } = await usedApp.stores.backupActions.backUp(createProgressOptions());

    expect(value).toEqual({ fileName: 'calco-backup-2027-03-10-2.zip', damagedCount: 1 });
  });
});
