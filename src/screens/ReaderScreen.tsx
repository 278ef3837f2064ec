import { type ReactElement, useLayoutEffect, useMemo } from 'react';
import { LoadFailedState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { READER_STRINGS } from '@/constants/strings/library';
import { resolveCitation } from '@/domain/documents/citationTarget';
import { useAdapters } from '@/hooks/appContext';
import { useLibraryDocuments } from '@/hooks/library/useLibraryDocuments';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function ReaderScreen({
  navigation,
  route: { params },
}: ScreenProps<'Reader'>): ReactElement {
  const { bundledAssets } = useAdapters();
  const { documents, status, load } = useLibraryDocuments();
  const target = useMemo(
    () =>
      'citationId' in params
        ? resolveCitation(params.citationId, bundledAssets.getCatalogue())
        : params,
    [params, bundledAssets],
  );
  const document = documents.find(({ id }) => id === target.documentId);

  // From iOS 26, a swipe to the right anywhere would go back instead of turning the page.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (!document) {
    return (
      <Screen title={READER_STRINGS.title} isScrollable={false}>
        {status === 'loading' ? <LoadingState /> : <LoadFailedState onRetry={load} />}
      </Screen>
    );
  }

  return <DocumentReader key={document.id} document={document} target={target} />;
}
