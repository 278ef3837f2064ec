import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { RenameDialog } from '@/components/forms/InputDialog';
import { AppDialog } from '@/components/layouts/AppDialog';
import { ListRow } from '@/components/lists/ListRow';
import { MAX_TITLE_LENGTH } from '@/constants/documents';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useStores } from '@/hooks/appContext';
import type { ImportedDocument } from '@/models/document';

interface DocumentOptionsProps {
  document: ImportedDocument;
  onDelete(document: ImportedDocument): void;
  onDismiss(): void;
}

export function DocumentOptions({
  document,
  onDelete,
  onDismiss,
}: DocumentOptionsProps): ReactElement {
  const { documentActions } = useStores();
  const [isRenaming, setIsRenaming] = useState(false);

  function deleteDocument(): void {
    onDismiss();
    onDelete(document);
  }

  if (isRenaming) {
    return (
      <RenameDialog
        name={document.title}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={(title) => documentActions.renameDocument(document, title)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <AppDialog title={document.title} onDismiss={onDismiss}>
      <View className="px-2">
        <ListRow
          icon="pencil-outline"
          title={COMMON_STRINGS.rename}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow icon="delete-outline" title={COMMON_STRINGS.delete} onPress={deleteDocument} />
      </View>
    </AppDialog>
  );
}
