import { MAX_TITLE_LENGTH } from '@/constants/documents';

/** Returns the title on one line, composed, because iOS reports file names decomposed. */
function normalizeTitle(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim().slice(0, MAX_TITLE_LENGTH);
}

export function getTitleFromFileName(fileName: string): string {
  return normalizeTitle(fileName.replace(/\.pdf$/i, '')) || 'PDF';
}
