import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { LoadFailedState } from '@/components/layouts/EmptyState';
import { SCREEN_STYLES } from '@/components/layouts/Screen';
import { SectionTitle } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { IconCircle } from '@/components/primitives/Icon';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import type { LibraryDocuments } from '@/hooks/library/useLibraryDocuments';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { ImportedDocument, LibraryDocument } from '@/models/document';
import { DocumentCard } from './DocumentCard';
import { DocumentOptions } from './DocumentOptions';

interface DocumentListProps {
  library: LibraryDocuments;
  onDelete(document: ImportedDocument): void;
}

function NoImportsHint(): ReactElement {
  return (
    <View className="mb-3 flex-row items-center gap-3 px-3">
      <IconCircle name="file-plus-outline" />
      <View className="flex-1">
        <AppText variant="titleSmall">{LIBRARY_STRINGS.emptyTitle}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {LIBRARY_STRINGS.emptyMessage}
        </AppText>
      </View>
    </View>
  );
}

export function DocumentList({ library, onDelete }: DocumentListProps): ReactElement {
  const navigation = useAppNavigation();
  const showNotice = useShowNotice();
  const [selectedDocument, setSelectedDocument] = useState<ImportedDocument | null>(null);
  const importedDocuments = library.documents.filter((document) => !document.bundled);
  const bundledDocuments = library.documents.filter((document) => document.bundled);
  const hasImports = importedDocuments.length > 0;

  function showOptions(document: LibraryDocument): void {
    if (document.bundled) showNotice({ message: LIBRARY_STRINGS.bundledCannotChange });
    else setSelectedDocument(document);
  }

  function renderSection(title: string, documents: LibraryDocument[]): ReactElement {
    return (
      <View className="mb-3 gap-2">
        <SectionTitle>{title}</SectionTitle>
        {documents.map((document) => (
          <DocumentCard
            key={document.id}
            document={document}
            onOpen={() => navigation.navigate('Reader', { documentId: document.id })}
            onShowOptions={() => showOptions(document)}
          />
        ))}
      </View>
    );
  }

  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={SCREEN_STYLES.content}>
      {hasImports && renderSection(LIBRARY_STRINGS.importedSection, importedDocuments)}
      {renderSection(LIBRARY_STRINGS.bundledSection, bundledDocuments)}
      {library.status === 'failed' && <LoadFailedState onRetry={library.load} />}
      {library.status === 'loaded' && !hasImports && <NoImportsHint />}
      {/* Lets the last card scroll clear of the import button. */}
      <View className="h-14" />
      {selectedDocument && (
        <DocumentOptions
          document={selectedDocument}
          onDelete={onDelete}
          onDismiss={() => setSelectedDocument(null)}
        />
      )}
    </ScrollView>
  );
}
