import type { PickedFile } from '@/services/documents/documentAdapters';
import type { FileTransfer, PickedDirectory } from '@/services/files/fileTransfer';
import { readBlob, temporaryFiles } from './documents/previewFileStore';
import { createElement, openSystemDialog } from './systemDialog';

const getStagedUri = (fileName: string): string => `staging:${fileName}`;

function describeFile(file: File): PickedFile {
  const uri = `picked:${file.name}`;
  temporaryFiles.set(uri, file);
  return {
    uri,
    name: file.name,
    byteCount: file.size,
    release: async () => void temporaryFiles.delete(uri),
  };
}

const downloadDirectory: PickedDirectory = {
  async saveStagedFile(fileName) {
    const href = URL.createObjectURL(await readBlob(getStagedUri(fileName)));
    createElement('a', { href, download: fileName }).click();
    return fileName;
  },
};

/** Picks with a file input, and saves as a browser download. */
export const previewFileTransfer: FileTransfer = {
  pickFile: (mimeTypes) =>
    new Promise((resolve) => {
      const input = createElement('input', { type: 'file', accept: mimeTypes.join() });
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? describeFile(input.files[0]) : null);
      input.click();
    }),

  pickDirectory: () =>
    new Promise((resolve) => {
      openSystemDialog({
        role: 'dialog',
        title: 'Escolher pasta',
        content: createElement('p', { textContent: 'Downloads' }),
        confirmLabel: 'Usar esta pasta',
        onClose: (isConfirmed) => resolve(isConfirmed ? downloadDirectory : null),
      });
    }),

  async openFile(uri) {
    const blob = await readBlob(uri);
    return {
      byteCount: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: async () => undefined,
    };
  },

  async createStagedFile(fileName) {
    const parts: Blob[] = [];
    return {
      // A blob's content is held outside the page's heap.
      write: async (bytes) => void parts.push(await new Response(bytes.slice()).blob()),
      close: async () => void temporaryFiles.set(getStagedUri(fileName), new Blob(parts)),
    };
  },
};
