import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Stepper } from '@/components/forms/Stepper';
import { AppButton } from '@/components/primitives/AppButton';
import { IconAction } from '@/components/primitives/IconAction';
import { TEXT_SIZE_RANGE } from '@/constants/documents';
import { READER_STRINGS } from '@/constants/strings/library';
import type { TextFile } from '@/domain/documents/textFile';
import type { Highlighter } from '@/hooks/library/useHighlighter';
import type { Reader } from '@/hooks/library/useReader';
import { useTextSize } from '@/hooks/library/useTextSize';
import { READER_MODES, type ReaderMode } from '@/models/document';
import { HIGHLIGHT_COLORS } from '@/models/highlight';
import { GoToPageDialog } from './GoToPageDialog';
import { ToggleAction } from './ToggleAction';

/** Below this width, the page arrows leave no room for the page count. */
const MIN_PAGE_COUNT_WIDTH = 380;

interface ReaderBarProps {
  file: TextFile;
  reader: Reader;
  highlighter: Highlighter;
}

/** The mode switch and the tools of the current mode. */
export function ReaderBar({ file, reader, highlighter }: ReaderBarProps): ReactElement {
  const { hasText, pageCount } = file;
  const {
    mode,
    position: { page },
  } = reader;
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const [textSize, setTextSize] = useTextSize();
  const [isSizeOpen, setIsSizeOpen] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const fullPosition = READER_STRINGS.formatPosition(page, pageCount);
  const showsPageCount = mode === 'page' && width / fontScale >= MIN_PAGE_COUNT_WIDTH;

  function selectMode(selectedMode: ReaderMode): void {
    if (selectedMode !== mode) reader.chooseMode(selectedMode);
    else if (mode === 'page') setIsDialogOpen(true);
  }

  return (
    // The bar's surface extends under the home indicator, over the screen's own padding.
    <View
      className="border-t border-outlineVariant bg-background"
      style={{ paddingBottom: bottomInset, marginBottom: -bottomInset }}
    >
      <View className="w-full max-w-content gap-2 self-center py-2 pl-3 pr-1">
        {mode === 'text' && isSizeOpen && (
          <View className="pl-1 pr-2">
            <Stepper
              label={READER_STRINGS.textSize}
              value={textSize}
              range={TEXT_SIZE_RANGE}
              onChange={setTextSize}
            />
          </View>
        )}
        <View className="flex-row items-center justify-between gap-1">
          {hasText ? (
            <View className="max-w-[232px] flex-1">
              <SegmentedChoice
                label={READER_STRINGS.mode}
                values={READER_MODES}
                valueLabels={{
                  text: READER_STRINGS.textMode,
                  page: showsPageCount ? fullPosition : READER_STRINGS.formatPage(page),
                }}
                value={mode}
                onChange={selectMode}
              />
            </View>
          ) : (
            <AppButton mode="outlined" label={fullPosition} onPress={() => setIsDialogOpen(true)} />
          )}
          <View className="flex-row">
            {mode === 'text' ? (
              <ToggleAction
                icon="format-size"
                label={READER_STRINGS.adjustTextSize}
                isOn={isSizeOpen}
                onPress={() => setIsSizeOpen(!isSizeOpen)}
              />
            ) : (
              <>
                <IconAction
                  isRepeatable
                  icon="chevron-left"
                  label={READER_STRINGS.previousPage}
                  disabled={page === 1}
                  onPress={() => reader.goToPage(page - 1)}
                />
                <IconAction
                  isRepeatable
                  icon="chevron-right"
                  label={READER_STRINGS.nextPage}
                  disabled={page === pageCount}
                  onPress={() => reader.goToPage(page + 1)}
                />
              </>
            )}
            {hasText && (
              <ToggleAction
                icon="marker"
                label={READER_STRINGS.highlightMode}
                isOn={highlighter.color !== null}
                onPress={() => highlighter.setColor(highlighter.color ? null : HIGHLIGHT_COLORS[0])}
              />
            )}
          </View>
        </View>
      </View>
      {isDialogOpen && (
        <GoToPageDialog
          page={page}
          pageCount={pageCount}
          onPageChange={reader.goToPage}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
