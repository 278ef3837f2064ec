import type { ReactElement } from 'react';
import { EmptyState } from '@/components/layouts/EmptyState';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { READER_STRINGS } from '@/constants/strings/library';

export function ReadFailedState({
  title,
  onRetry,
}: {
  title: string;
  onRetry(): void;
}): ReactElement {
  return (
    <EmptyState
      icon="file-alert-outline"
      title={title}
      message={READER_STRINGS.openFailedMessage}
      action={{ label: COMMON_STRINGS.retry, onPress: onRetry }}
    />
  );
}
