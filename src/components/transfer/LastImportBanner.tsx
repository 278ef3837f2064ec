import type { ReactElement } from 'react';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { IMPORT_STRINGS as STRINGS } from '@/constants/strings/import';
import { useAdapters } from '@/hooks/appContext';
import { useImportSession } from '@/hooks/transfer/useImportSession';
import { useShowNotice } from '@/hooks/useShowNotice';

/** Offers to undo the last import. Only a dismissable one hides once the user has closed it. */
export function LastImportBanner({
  isDismissable,
}: {
  isDismissable?: boolean;
}): ReactElement | null {
  const { confirm } = useAdapters();
  const showNotice = useShowNotice();
  const { lastImport, acknowledgeLastImport, undoLastImport } = useImportSession();
  if (!lastImport || (isDismissable && lastImport.isAcknowledged)) return null;
  const { changeCount, hasLaterChanges } = lastImport;

  async function pressUndo(): Promise<void> {
    if (hasLaterChanges() && !(await confirm({ ...STRINGS.confirmUndo, isDestructive: true })))
      return;
    if (await undoLastImport()) showNotice({ message: STRINGS.undone });
  }

  return (
    <Banner tone="success" message={STRINGS.formatImported(changeCount)}>
      <AppButton mode="text" color="success" label={COMMON_STRINGS.undo} onPress={pressUndo} />
      {isDismissable && (
        <AppButton
          mode="text"
          color="success"
          label={COMMON_STRINGS.ok}
          onPress={acknowledgeLastImport}
        />
      )}
    </Banner>
  );
}
