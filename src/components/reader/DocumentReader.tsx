import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, LoadingState } from '@/components/layouts/EmptyState';
import { Banner } from '@/components/primitives/Banner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { READER_STRINGS } from '@/constants/strings/library';
import { type OpenedDocument, useOpenedDocument } from '@/hooks/library/useOpenedDocument';
import { useReader } from '@/hooks/library/useReader';
import type { LibraryDocument } from '@/models/document';
import type { HighlightColor } from '@/models/highlight';
import type { DocumentTarget } from '@/models/readerTarget';
import { HighlightTools } from './HighlightTools';
import { PageControls } from './PageControls';
import { ReaderPage } from './ReaderPage';
import { ReaderSearchBar } from './ReaderSearchBar';

const COLUMN_CLASS_NAME = 'w-full max-w-content self-center';

function OpenedReader(props: { opened: OpenedDocument; target: DocumentTarget }): ReactElement {
  const { opened, target } = props;
  const { hasText, pageCount } = opened.index;
  const reader = useReader(opened, target);
  const [highlightColor, setHighlightColor] = useState<HighlightColor | null>(null);
  const { bottom: bottomInset } = useSafeAreaInsets();

  return (
    <>
      <View className="bg-surface py-2">
        <View className={COLUMN_CLASS_NAME}>
          {hasText ? (
            <ReaderSearchBar reader={reader} />
          ) : (
            <View className="px-2">
              <Banner tone="info" message={READER_STRINGS.noText} />
            </View>
          )}
        </View>
      </View>
      <ReaderPage opened={opened} reader={reader} highlightColor={highlightColor} />
      {/* The bar's surface extends under the home indicator, over the screen's own padding. */}
      <View
        className="border-t border-outlineVariant bg-surface pt-1"
        style={{ paddingBottom: bottomInset, marginBottom: -bottomInset }}
      >
        <View className={COLUMN_CLASS_NAME}>
          {hasText && <HighlightTools color={highlightColor} onColorChange={setHighlightColor} />}
          <PageControls page={reader.page} pageCount={pageCount} onPageChange={reader.goToPage} />
        </View>
      </View>
    </>
  );
}

interface DocumentReaderProps {
  document: LibraryDocument;
  target: DocumentTarget;
}

export function DocumentReader({ document, target }: DocumentReaderProps): ReactElement {
  const opened = useOpenedDocument(document);
  if (opened.status === 'loaded') return <OpenedReader opened={opened.value} target={target} />;
  if (opened.status === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon="file-alert-outline"
      title={READER_STRINGS.openFailedTitle}
      message={READER_STRINGS.openFailedMessage}
      action={{ label: COMMON_STRINGS.retry, onPress: opened.retryLoad }}
    />
  );
}
