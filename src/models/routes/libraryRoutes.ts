import type { ReaderTarget } from '@/models/readerTarget';

export type LibraryRoutes = {
  Reader: ReaderTarget;
  Highlights: { documentId: string };
};
