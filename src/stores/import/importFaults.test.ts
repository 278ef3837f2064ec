import { injectFault } from '@test/documents/injectFault';
import { findAirport, IMPORT_SETTINGS, readSample } from '@test/import/importFixtures';
import { storeRoster } from '@test/roster/storeRoster';
import { createDataAdapters, createTestApp } from '@test/storage/createTestApp';
import { addCodeKinds, identifyInput, parseDraft } from '@/domain/import/importDraft';
import { runToCompletion } from '@/domain/import/incrementalTask';
import { parseRosterReport } from '@/domain/import/report/parseRosterReport';
import { getReviewPeriod, reviewImport } from '@/domain/import/reviewImport';
import { readImportText } from '@/services/import/readImportText';
import { readRosterPeriod } from '@/stores/roster/rosterSelection';
import { createFixedLinesExtractor } from '../../../dev/documents/fixedLinesExtractor';

const STORED_ENTRIES = parseRosterReport(readSample('published.txt'), findAirport).entries;

const FLOWN_TEXT = readSample('flown.txt');
/** The extractor gives the flown sample's lines for any PDF. */
const FILE_CONTENTS = { 'escala.txt': FLOWN_TEXT, 'escala.pdf': '%PDF-1.7' };

async function createAdapters() {
  const pdfTextExtractor = createFixedLinesExtractor([FLOWN_TEXT.trim().split('\n')]);
  const adapters = { ...createDataAdapters(), pdfTextExtractor };
  await storeRoster(adapters.storage, STORED_ENTRIES);
  return adapters;
}

/** Imports the flown sample, which adds, changes and removes entries in two months. */
async function importFlownRoster(app, fileName = 'escala.txt') {
  const { adapters, stores } = app;
  adapters.fileTransfer.queueFile(fileName, FILE_CONTENTS[fileName]);
  const file = await adapters.fileTransfer.pickFile([]);
  const text = await readImportText(adapters, file, { signal: new AbortController().signal });
  if (!text.ok) return false;
  await stores.importFormats.getState().load();
  const input = runToCompletion(
    identifyInput(text.value, stores.importFormats.getState().value),
  ).value;
  const draft = { input: addCodeKinds(input, { CNA: 'ground' }), airportChoices: {} };
  stores.importSession.getState().setDraft(draft);
  const parsed = runToCompletion(parseDraft(draft, IMPORT_SETTINGS, findAirport));
  const period = getReviewPeriod(parsed, IMPORT_SETTINGS.baseTimeZone);
  const stored = await readRosterPeriod(stores.roster, period, IMPORT_SETTINGS);
  if (!stored) return false;
  let idCount = 0;
  const options = {
    settings: IMPORT_SETTINGS,
    nowMin: Infinity,
    createId: () => `new-${idCount++}`,
  };
  return stores.importSession
    .getState()
    .commitDraft(runToCompletion(reviewImport(parsed, stored, options)).rows);
}

/** Runs the import with `shouldFail` asked about each storage and file call, then restarts. */
async function runWithFaults(fileName: string, shouldFail: (callIndex: number) => boolean) {
  const adapters = await createAdapters();
  const calls = [];
  const recordCall = (call) => shouldFail(calls.push(call) - 1);
  adapters.fileTransfer.shouldFail = recordCall;
  const app = createTestApp(injectFault(adapters, recordCall));
  const isImported = await importFlownRoster(app, fileName).catch((error) => {
    if (!error.message.startsWith('Injected fault')) throw error;
    return false;
  });
  return { calls, isImported, entries: await createTestApp(adapters).readEntries() };
}

describe.each(Object.keys(FILE_CONTENTS))('an import of %s', (fileName) => {
  it.each([
    ['each call fails in turn', (index, failedIndex) => index === failedIndex],
    ['the app is killed at each call in turn', (index, failedIndex) => index >= failedIndex],
  ])('stores all or nothing, and says which, when %s', async (_name, isFailing) => {
    const { calls, entries: importedEntries } = await runWithFaults(fileName, () => false);
    const outcomes = [];

    for (const failedIndex of calls.keys()) {
      outcomes.push(await runWithFaults(fileName, (index) => isFailing(index, failedIndex)));
    }

    expect(calls).toEqual(
      expect.arrayContaining([
        'pickFile',
        'stageCopy',
        'openFile',
        'read',
        'setItem',
        'removeItem',
      ]),
    );
    expect(new Set(outcomes.map(({ isImported }) => isImported))).toEqual(new Set([true, false]));
    expect(outcomes.map(({ entries }) => entries)).toEqual(
      outcomes.map(({ isImported }) => (isImported ? importedEntries : STORED_ENTRIES)),
    );
  });
});

describe('an import', () => {
  it('is undone exactly', async () => {
    const app = createTestApp(await createAdapters());
    await importFlownRoster(app);

    await app.stores.importSession.getState().undoLastImport();

    expect(await createTestApp(app.adapters).readEntries()).toEqual(STORED_ENTRIES);
  });

  it('stays undoable when its undo fails', async () => {
    const app = createTestApp(await createAdapters());
    await importFlownRoster(app);
    app.adapters.storage.shouldFail = (method) => method === 'setItem';

    await app.stores.importSession.getState().undoLastImport();

    expect(app.stores.importSession.getState().lastImport).not.toBeNull();
  });

  it('leaves no copy of the file', async () => {
    const app = createTestApp(await createAdapters());

    await importFlownRoster(app);

    expect([...app.adapters.fileStore.files.keys()]).toEqual([]);
  });
});
