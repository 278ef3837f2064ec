import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { IconCircle, type IconName } from '@/components/primitives/Icon';
import { IconAction } from '@/components/primitives/IconAction';
import { Touchable } from '@/components/primitives/Touchable';
import { LIMITS_GUIDE_ID } from '@/constants/documents';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { useDocumentHighlights } from '@/hooks/library/useDocumentHighlights';
import type { LibraryDocument } from '@/models/document';

interface DocumentCardProps {
  document: LibraryDocument;
  onOpen(): void;
  onShowOptions(): void;
}

function getIconName({ id, bundled }: LibraryDocument): IconName {
  if (!bundled) return 'file-document-outline';
  return id === LIMITS_GUIDE_ID ? 'table-clock' : 'scale-balance';
}

/** Returns the two lines under the title. */
function describeDocument(document: LibraryDocument, highlightCount: number): [string, string] {
  const details = [LIBRARY_STRINGS.formatPageCount(document.pageCount)];
  if (highlightCount > 0) details.push(LIBRARY_STRINGS.formatHighlightCount(highlightCount));
  if (document.bundled) {
    const edition = document.edition ?? LIBRARY_STRINGS.unknownEdition;
    return [document.description, [edition, ...details].join(' · ')];
  }
  if (!document.hasText) details.push(LIBRARY_STRINGS.noTextLabel);
  const importDate = format(document.importedAt, 'dd/MM/yyyy');
  return [LIBRARY_STRINGS.formatImportedOn(importDate), details.join(' · ')];
}

export function DocumentCard({ document, onOpen, onShowOptions }: DocumentCardProps): ReactElement {
  const { highlights } = useDocumentHighlights(document.id);
  const [description, details] = describeDocument(document, highlights.length);
  return (
    <View className="flex-row items-center overflow-hidden rounded-xl bg-surface">
      <Touchable
        isFlexible
        accessibilityLabel={`${document.title}. ${description}. ${details}`}
        className="flex-row items-center gap-3 p-3"
        onPress={onOpen}
        onLongPress={onShowOptions}
      >
        <IconCircle name={getIconName(document)} />
        <View className="flex-1">
          <AppText variant="titleMedium" numberOfLines={2}>
            {document.title}
          </AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {description}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {details}
          </AppText>
        </View>
      </Touchable>
      {!document.bundled && (
        <IconAction
          icon="dots-vertical"
          label={LIBRARY_STRINGS.formatOptions(document.title)}
          color="onSurfaceVariant"
          onPress={onShowOptions}
        />
      )}
    </View>
  );
}
