import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppDialog } from '@/components/layouts/AppDialog';
import { AddButton } from '@/components/primitives/AddButton';
import { AppText } from '@/components/primitives/AppText';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { LIBRARY_STRINGS, READER_STRINGS } from '@/constants/strings/library';
import { useDocumentImport } from '@/hooks/library/useDocumentImport';
import type { ImportJob } from '@/stores/library/documentImportStore';

const PROGRESS_BAR_STYLE = { height: 8, borderRadius: 4 };

function ImportProgress({ fileName, progress: { fraction, pages } }: ImportJob): ReactElement {
  return (
    <View className="gap-3 px-6">
      <AppText numberOfLines={2}>{fileName}</AppText>
      <View className="h-2">
        <ProgressBar
          progress={fraction}
          accessibilityLabel={LIBRARY_STRINGS.importTitle}
          style={PROGRESS_BAR_STYLE}
        />
      </View>
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {pages
          ? READER_STRINGS.formatPosition(pages.extractedCount, pages.totalCount)
          : LIBRARY_STRINGS.importReading}
      </AppText>
    </View>
  );
}

/** The import button, with the dialogs of an import in progress. */
export function DocumentImporter(): ReactElement {
  const { isBusy, job, errorCode, startImport, cancelImport, dismissError } = useDocumentImport();
  const error = errorCode && LIBRARY_STRINGS.importErrors[errorCode];

  return (
    <>
      <AddButton label={LIBRARY_STRINGS.importAction} visible={!isBusy} onPress={startImport} />
      {job && (
        <AppDialog
          title={LIBRARY_STRINGS.importTitle}
          isDismissable={false}
          onDismiss={cancelImport}
        >
          <ImportProgress {...job} />
        </AppDialog>
      )}
      {error && (
        <AppDialog title={error.title} dismissLabel={COMMON_STRINGS.close} onDismiss={dismissError}>
          <AppText role="alert" className="px-6">
            {error.message}
          </AppText>
        </AppDialog>
      )}
    </>
  );
}
