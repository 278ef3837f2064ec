import type { ReactElement } from 'react';
import { LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { READER_STRINGS } from '@/constants/strings/library';
import { useOpenedDocument } from '@/hooks/library/useOpenedDocument';
import type { LibraryDocument } from '@/models/document';
import type { DocumentTarget } from '@/models/readerTarget';
import { OpenedReader } from './OpenedReader';
import { ReadFailedState } from './ReadFailedState';

interface DocumentReaderProps {
  document: LibraryDocument;
  target: DocumentTarget;
}

export function DocumentReader({ document, target }: DocumentReaderProps): ReactElement {
  const opened = useOpenedDocument(document, target);
  if (opened.status === 'loaded' && opened.value.target === target) {
    return <OpenedReader opened={opened.value} />;
  }
  return (
    <Screen title={document.title} isScrollable={false}>
      {opened.status === 'failed' ? (
        <ReadFailedState title={READER_STRINGS.openFailedTitle} onRetry={opened.retryLoad} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
