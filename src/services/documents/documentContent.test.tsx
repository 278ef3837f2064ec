import { injectFault } from '@test/documents/injectFault';
import { createProsePage } from '@test/documents/pageBuilder';
import { createAdaptersWithStoredLibrary, STORED_DOCUMENT } from '@test/documents/storedLibrary';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { serializeTextFile } from '@/domain/documents/textFileWriter';
import { createDocumentContent } from './documentContent';
import { searchLibrary } from './searchLibrary';

const VERSION_1_DOCUMENT = { ...STORED_DOCUMENT, bundled: false };

async function readSecondPage(adapters) {
  const file = await createDocumentContent(adapters).openText(VERSION_1_DOCUMENT);
  return (await file.loadPage(2)).lines.map((line) => line.text);
}

describe('a text file of version 1', () => {
  it('is converted only once', async () => {
    const adapters = createAdaptersWithStoredLibrary();
    await readSecondPage(adapters);
    const readText = jest.spyOn(adapters.fileStore, 'readText');

    expect(await readSecondPage(adapters)).toEqual(['Tripulação simples']);
    expect(readText).not.toHaveBeenCalled();
  });

  it('stays unchanged', async () => {
    const adapters = createAdaptersWithStoredLibrary();
    const uri = adapters.fileStore.getDocumentUri(STORED_DOCUMENT.textFileName);
    const original = await adapters.fileStore.readText(uri);

    await readSecondPage(adapters);

    expect(await adapters.fileStore.readText(uri)).toBe(original);
  });

  it.each(['stageText', 'commitStagedFile'])('opens when %s fails', async (failingMethod) => {
    const adapters = injectFault(
      createAdaptersWithStoredLibrary(),
      (method) => method === failingMethod,
    );

    expect(await readSecondPage(adapters)).toEqual(['Tripulação simples']);
  });

  it('is rejected when truncated', async () => {
    const adapters = createAdaptersWithStoredLibrary();
    const uri = adapters.fileStore.getDocumentUri(STORED_DOCUMENT.textFileName);
    adapters.fileStore.files.set(uri, adapters.fileStore.files.get(uri).subarray(0, 70));

    await expect(readSecondPage(adapters)).rejects.toThrow('has 1 pages');
  });
});

it('reads no file for a second search of 25 long manuals', async () => {
  const adapters = createFakeAdapters();
  // One long word a page gives 25 manuals the search text of 1,000 dense pages each.
  const page = createProsePage('Tripulação composta.', 'a'.repeat(30_000));
  const text = Buffer.from(serializeTextFile(Array(100).fill(page)));
  const documents = Array.from({ length: 25 }, (_document, index) => {
    const textFileName = `${index}.txt`;
    adapters.fileStore.files.set(adapters.fileStore.getDocumentUri(textFileName), text);
    return { ...VERSION_1_DOCUMENT, id: `${index}`, textFileName };
  });
  const content = createDocumentContent(adapters);
  const search = (query) => searchLibrary(content, documents, query, new AbortController().signal);
  await search('tripulacao');
  const readBase64 = jest.spyOn(adapters.fileStore, 'readBase64');

  const { matchedDocuments } = await search('composta');

  expect(matchedDocuments).toHaveLength(25);
  expect(readBase64).not.toHaveBeenCalled();
});
