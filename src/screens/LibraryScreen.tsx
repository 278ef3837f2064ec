import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { Screen } from '@/components/layouts/Screen';
import { DocumentImporter } from '@/components/library/DocumentImporter';
import { DocumentList } from '@/components/library/DocumentList';
import { LibrarySearchResults } from '@/components/library/LibrarySearchResults';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { isSearchableQuery } from '@/domain/documents/queryPattern';
import { useDocumentDeletion } from '@/hooks/library/useDocumentDeletion';
import { useLibraryDocuments } from '@/hooks/library/useLibraryDocuments';

export function LibraryScreen(): ReactElement {
  const library = useLibraryDocuments();
  const deleteDocument = useDocumentDeletion();
  const [query, setQuery] = useState('');

  return (
    <Screen title={COMMON_STRINGS.tabs.Library} isScrollable={false}>
      <View className="bg-surface py-2">
        <View className="w-full max-w-content self-center px-4">
          <SearchField label={LIBRARY_STRINGS.searchLabel} query={query} onQueryChange={setQuery} />
        </View>
      </View>
      {isSearchableQuery(query) ? (
        <LibrarySearchResults documents={library.documents} query={query} />
      ) : (
        <>
          <DocumentList library={library} onDelete={deleteDocument} />
          <DocumentImporter />
        </>
      )}
    </Screen>
  );
}
