import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { SnackbarAnchor } from '@/components/layouts/SnackbarAnchor';
import type { AppBarAction } from '@/components/navigation/AppBar';
import { Banner } from '@/components/primitives/Banner';
import { LIMITS_GUIDE_ID } from '@/constants/documents';
import { READER_STRINGS } from '@/constants/strings/library';
import { listPageRanges } from '@/domain/documents/pageRanges';
import { useDocumentSearch } from '@/hooks/library/useDocumentSearch';
import { useHighlighter } from '@/hooks/library/useHighlighter';
import type { OpenedDocument } from '@/hooks/library/useOpenedDocument';
import { usePageMarks } from '@/hooks/library/usePageMarks';
import { useReader } from '@/hooks/library/useReader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { HighlightTools } from './HighlightTools';
import { OutlinePicker } from './OutlinePicker';
import { PageMode } from './PageMode';
import { ReaderBar } from './ReaderBar';
import { ReaderSearchBar } from './ReaderSearchBar';
import { TextMode } from './TextMode';

function getNotice(
  { document, target, file }: OpenedDocument,
  isImagePage: boolean,
): string | null {
  if (!file.hasText) return READER_STRINGS.noText;
  const isCitation = target.lineIndex !== undefined;
  if (isCitation && document.id === LIMITS_GUIDE_ID) return READER_STRINGS.unofficialGuide;
  return isImagePage ? READER_STRINGS.imagePage : null;
}

export function OpenedReader({ opened }: { opened: OpenedDocument }): ReactElement {
  const { document, file } = opened;
  const navigation = useAppNavigation();
  const reader = useReader(opened);
  const search = useDocumentSearch(opened, reader);
  const highlighter = useHighlighter(document.id);
  const getMarks = usePageMarks(document.id, reader.focus, search);
  const [isOutlineOpen, setIsOutlineOpen] = useState(false);

  const isPageMode = reader.mode === 'page';
  const notice = getNotice(opened, isPageMode && file.imagePages.includes(reader.position.page));
  const skippedNote =
    file.imagePages.length > 0
      ? READER_STRINGS.formatSkippedPages(listPageRanges(file.imagePages))
      : undefined;
  const openHighlights = (): void => navigation.navigate('Highlights', { documentId: document.id });
  const actions: AppBarAction[] = [
    {
      icon: search.isOpen ? 'magnify-close' : 'magnify',
      label: search.isOpen ? READER_STRINGS.closeSearch : READER_STRINGS.openSearch,
      onPress: search.toggleSearch,
    },
    {
      icon: 'table-of-contents',
      label: READER_STRINGS.outline,
      onPress: () => setIsOutlineOpen(true),
    },
  ];
  const Mode = isPageMode ? PageMode : TextMode;

  return (
    <Screen title={document.title} actions={file.hasText ? actions : []} isScrollable={false}>
      {(search.isOpen || highlighter.color || notice) && (
        <View className="border-b border-outlineVariant bg-surface">
          <View className="w-full max-w-content gap-1 self-center px-2 py-1.5">
            {notice && <Banner tone="info" message={notice} />}
            {search.isOpen && <ReaderSearchBar search={search} skippedNote={skippedNote} />}
            {highlighter.color && (
              <HighlightTools
                hint={READER_STRINGS.highlightHints[reader.mode]}
                color={highlighter.color}
                onColorChange={highlighter.setColor}
                onOpenList={openHighlights}
              />
            )}
          </View>
        </View>
      )}
      <Mode
        opened={opened}
        reader={reader}
        getMarks={getMarks}
        onToggleHighlight={highlighter.toggleHighlight}
      />
      <SnackbarAnchor />
      <ReaderBar file={file} reader={reader} highlighter={highlighter} />
      {isOutlineOpen && (
        <OutlinePicker
          opened={opened}
          reader={reader}
          onOpenHighlights={openHighlights}
          onDismiss={() => setIsOutlineOpen(false)}
        />
      )}
    </Screen>
  );
}
