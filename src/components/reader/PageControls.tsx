import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { InputDialog } from '@/components/forms/InputDialog';
import { AppText } from '@/components/primitives/AppText';
import { IconAction } from '@/components/primitives/IconAction';
import { Touchable } from '@/components/primitives/Touchable';
import { ROW_RADIUS } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/library';
import { parseInteger } from '@/domain/text/parseInteger';

interface PageControlsProps {
  page: number;
  pageCount: number;
  onPageChange(page: number): void;
}

export function PageControls({ page, pageCount, onPageChange }: PageControlsProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const position = READER_STRINGS.formatPosition(page, pageCount);
  const rangeMessage = READER_STRINGS.formatPageRange(pageCount);

  function submitPage(typedPage: number): boolean {
    onPageChange(typedPage);
    return true;
  }

  return (
    <View className="flex-row items-center justify-between px-1">
      <IconAction
        icon="chevron-left"
        label={READER_STRINGS.previousPage}
        color="onSurface"
        disabled={page === 1}
        onPress={() => onPageChange(page - 1)}
      />
      <Touchable
        accessibilityLabel={`${position}. ${READER_STRINGS.goToPage}`}
        borderRadius={ROW_RADIUS}
        className="justify-center px-4"
        onPress={() => setIsDialogOpen(true)}
      >
        <AppText variant="labelLarge">{position}</AppText>
      </Touchable>
      <IconAction
        icon="chevron-right"
        label={READER_STRINGS.nextPage}
        color="onSurface"
        disabled={page === pageCount}
        onPress={() => onPageChange(page + 1)}
      />
      {isDialogOpen && (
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
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
