import type { ReactElement } from 'react';
import { InputDialog } from '@/components/forms/InputDialog';
import { READER_STRINGS } from '@/constants/strings/library';
import { parseInteger } from '@/domain/text/parseInteger';

interface GoToPageDialogProps {
  page: number;
  pageCount: number;
  onPageChange(page: number): void;
  onDismiss(): void;
}

export function GoToPageDialog({
  page,
  pageCount,
  onPageChange,
  onDismiss,
}: GoToPageDialogProps): ReactElement {
  const rangeMessage = READER_STRINGS.formatPageRange(pageCount);

  function submitPage(typedPage: number): boolean {
    onPageChange(typedPage);
    return true;
  }

  return (
    <InputDialog
      title={READER_STRINGS.goToPage}
      label={READER_STRINGS.pageLabel}
      submitLabel={READER_STRINGS.go}
      format="integer"
      initialText={String(page)}
      hint={rangeMessage}
      errorMessage={rangeMessage}
      parse={(text) => parseInteger(text, { min: 1, max: pageCount })}
      onSubmit={submitPage}
      onDismiss={onDismiss}
    />
  );
}
