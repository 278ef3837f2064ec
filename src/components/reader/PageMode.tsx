import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { READER_STRINGS } from '@/constants/strings/library';
import { findLineAt, type Point } from '@/domain/documents/pageGeometry';
import type { Size } from '@/domain/documents/viewport';
import { useStores } from '@/hooks/appContext';
import { useAsyncValue } from '@/hooks/library/useAsyncValue';
import type { ModeProps } from './modeProps';
import { PageOverlay } from './PageOverlay';
import { ReadFailedState } from './ReadFailedState';
import { ZoomablePage } from './ZoomablePage';

export function PageMode({ opened, reader, getMarks, onToggleHighlight }: ModeProps): ReactElement {
  const { document, file } = opened;
  const pageNumber = reader.position.page;
  const { documentContent } = useStores();
  const content = useAsyncValue(
    useCallback(
      () => Promise.all([documentContent.resolvePdfUri(document), file.loadPage(pageNumber)]),
      [documentContent, document, file, pageNumber],
    ),
  );
  const [containerSize, setContainerSize] = useState<Size | null>(null);
  const [failedPage, setFailedPage] = useState<number | null>(null);
  const [uri, page] = content.status === 'loaded' ? content.value : [];
  const reportError = useCallback(() => setFailedPage(page?.number ?? null), [page]);

  function retryPage(): void {
    setFailedPage(null);
    content.retryLoad();
  }

  function toggleLineAt(point: Point, tolerance: number): void {
    const line = page && findLineAt(page, point, tolerance);
    if (line) void onToggleHighlight?.([{ page: page.number, lines: [line] }]);
  }

  if (content.status === 'failed' || failedPage === pageNumber) {
    return <ReadFailedState title={READER_STRINGS.pageFailedTitle} onRetry={retryPage} />;
  }

  const pageText = page?.lines.map((line) => line.text).join(' ') ?? '';
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${READER_STRINGS.formatPage(pageNumber)}. ${pageText}`}
      testID="reader-page"
      className="flex-1 bg-outlineVariant"
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report a size of zero.
        if (layout.width > 0) setContainerSize(layout);
      }}
    >
      {containerSize && uri && page && (
        <ZoomablePage
          uri={uri}
          page={page.number}
          pageSize={page}
          containerSize={containerSize}
          focusRect={reader.focus.areas.find((area) => area.page === page.number)?.rect}
          onError={reportError}
          onTurnPage={(step) => reader.goToPage(pageNumber + step)}
          onTapPage={onToggleHighlight && toggleLineAt}
        >
          <PageOverlay marks={getMarks(page)} />
        </ZoomablePage>
      )}
    </View>
  );
}
