import { type ReactElement, useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState, LoadingState } from '@/components/layouts/EmptyState';
import { SCREEN_STYLES } from '@/components/layouts/Screen';
import { Banner } from '@/components/primitives/Banner';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { listPageRanges } from '@/domain/documents/pageRanges';
import { useStores } from '@/hooks/appContext';
import { useAsyncValue } from '@/hooks/library/useAsyncValue';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LibraryDocument } from '@/models/document';
import { searchLibrary, type SkippedPages } from '@/services/documents/searchLibrary';
import { DocumentMatchesCard } from './DocumentMatchesCard';

interface LibrarySearchResultsProps {
  documents: readonly LibraryDocument[];
  query: string;
}

function describeSkippedPages({ document, pages }: SkippedPages): string {
  if (pages === 'all') return document.title;
  return `${document.title} (${LIBRARY_STRINGS.formatPageRanges(listPageRanges(pages))})`;
}

export function LibrarySearchResults({
  documents,
  query,
}: LibrarySearchResultsProps): ReactElement {
  const navigation = useAppNavigation();
  const { documentContent } = useStores();
  const search = useAsyncValue(
    useCallback(
      (signal) => searchLibrary(documentContent, documents, query, signal),
      [documentContent, documents, query],
    ),
  );
  if (search.status !== 'loaded') return <LoadingState />;

  const {
    matchedDocuments,
    skippedPages,
    unreadableDocuments,
    query: searchedQuery,
  } = search.value;
  const unreadableTitles = unreadableDocuments.map((document) => document.title);
  const skippedBanner = skippedPages.length > 0 && (
    <Banner
      tone="info"
      message={LIBRARY_STRINGS.formatSkipped(skippedPages.map(describeSkippedPages))}
    />
  );
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_STYLES.content}
    >
      {unreadableTitles.length > 0 && (
        <View className="mb-3">
          <Banner tone="error" message={LIBRARY_STRINGS.formatUnsearched(unreadableTitles)} />
        </View>
      )}
      {matchedDocuments.length === 0 && skippedBanner}
      {matchedDocuments.map((matches) => (
        <DocumentMatchesCard
          key={matches.document.id}
          {...matches}
          onOpenDocument={() => navigation.navigate('Reader', { documentId: matches.document.id })}
          onOpenMatch={(matchIndex) =>
            navigation.navigate('Reader', {
              documentId: matches.document.id,
              search: { query: searchedQuery, matchIndex },
            })
          }
        />
      ))}
      {matchedDocuments.length > 0 && skippedBanner}
      {matchedDocuments.length === 0 && (
        // Kept at the top, where the keyboard does not cover it.
        <View>
          <EmptyState
            icon="text-search"
            title={LIBRARY_STRINGS.noResultsTitle}
            message={LIBRARY_STRINGS.noResultsMessage}
          />
        </View>
      )}
    </ScrollView>
  );
}
