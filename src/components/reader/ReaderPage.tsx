import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/layouts/EmptyState';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { READER_STRINGS } from '@/constants/strings/library';
import { findLineAt, type Point } from '@/domain/documents/pageGeometry';
import { getMatchRects } from '@/domain/documents/search';
import type { Size } from '@/domain/documents/viewport';
import { useStores } from '@/hooks/appContext';
import { useDocumentHighlights } from '@/hooks/library/useDocumentHighlights';
import type { OpenedDocument } from '@/hooks/library/useOpenedDocument';
import type { Reader } from '@/hooks/library/useReader';
import type { HighlightColor } from '@/models/highlight';
import { PageOverlay } from './PageOverlay';
import { ZoomablePage } from './ZoomablePage';

interface ReaderPageProps {
  opened: OpenedDocument;
  reader: Reader;
  /** The colour that a tap marks a line with. Null outside highlight mode. */
  highlightColor: HighlightColor | null;
}

export function ReaderPage({ opened, reader, highlightColor }: ReaderPageProps): ReactElement {
  const { documentId, uri, index } = opened;
  const { page, matches, focusRects } = reader;
  const { highlightActions } = useStores();
  const { highlights } = useDocumentHighlights(documentId);
  const [containerSize, setContainerSize] = useState<Size | null>(null);
  const [failedPage, setFailedPage] = useState<number | null>(null);
  const reportError = useCallback(() => setFailedPage(page), [page]);
  const textPage = index.getPage(page);

  function toggleLineAt(point: Point, tolerance: number): void {
    const line = findLineAt(textPage, point, tolerance);
    if (line && highlightColor) {
      void highlightActions.toggleLine(documentId, page, line, highlightColor);
    }
  }

  if (failedPage === page) {
    return (
      <EmptyState
        icon="file-alert-outline"
        title={READER_STRINGS.pageFailedTitle}
        message={READER_STRINGS.openFailedMessage}
        action={{ label: COMMON_STRINGS.retry, onPress: () => setFailedPage(null) }}
      />
    );
  }

  const pageText = textPage.lines.map((line) => line.text).join(' ');
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${READER_STRINGS.formatPage(page)}. ${pageText}`}
      testID="reader-page"
      className="flex-1 bg-outlineVariant"
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report a size of zero.
        if (layout.width > 0) setContainerSize(layout);
      }}
    >
      {containerSize && (
        <ZoomablePage
          uri={uri}
          page={page}
          pageSize={textPage}
          containerSize={containerSize}
          focusRect={focusRects[0]}
          onError={reportError}
          onTurnPage={(step) => reader.goToPage(page + step)}
          onTapPage={highlightColor ? toggleLineAt : undefined}
        >
          <PageOverlay
            highlights={highlights.filter((highlight) => highlight.page === page)}
            matchRects={matches
              .filter((match) => match.page === page)
              .flatMap((match) => getMatchRects(index, match))}
            focusRects={focusRects}
          />
        </ZoomablePage>
      )}
    </View>
  );
}
