import { type ReactElement, useMemo, useState } from 'react';
import { SearchPicker } from '@/components/forms/SearchPicker';
import { EmptyState, LoadFailedState, LoadingState } from '@/components/layouts/EmptyState';
import { ListRow } from '@/components/lists/ListRow';
import { LIBRARY_STRINGS, READER_STRINGS } from '@/constants/strings/library';
import { filterOutline } from '@/domain/documents/outline';
import { focusOnPassage } from '@/domain/documents/readerFocus';
import { parseInteger } from '@/domain/text/parseInteger';
import { useAsyncValue } from '@/hooks/library/useAsyncValue';
import { useDocumentHighlights } from '@/hooks/library/useDocumentHighlights';
import type { OutlineEntry } from '@/models/documentText';
import type { ModeProps } from './modeProps';
import { OutlineRow } from './OutlineRow';

interface OutlinePickerProps extends Pick<ModeProps, 'opened' | 'reader'> {
  onOpenHighlights(): void;
  onDismiss(): void;
}

/** The document's index. Its search field goes to an article, a section or a page by number. */
export function OutlinePicker(props: OutlinePickerProps): ReactElement {
  const {
    opened: { document, file },
    reader,
    onOpenHighlights,
    onDismiss,
  } = props;
  const outline = useAsyncValue(file.loadOutline);
  const { highlights } = useDocumentHighlights(document.id);
  const [query, setQuery] = useState('');
  const allEntries = outline.status === 'loaded' ? outline.value : undefined;
  const entries = useMemo(() => filterOutline(allEntries ?? [], query), [allEntries, query]);
  const typedPage = parseInteger(query.replace(/^\s*p[aá]?g?(?:ina)?\.?/i, '').trim(), {
    min: 1,
    max: file.pageCount,
  });

  function closeAndRun(action: () => void): void {
    onDismiss();
    action();
  }

  function openEntry({ page, lineIndex }: OutlineEntry): void {
    closeAndRun(() => reader.goToFocus(focusOnPassage(file, { page, lineIndex })));
  }

  function openFirstResult(): void {
    if (query !== '' && entries[0]) openEntry(entries[0]);
    else if (typedPage) closeAndRun(() => reader.goToPage(typedPage));
  }

  function renderEmptyState(): ReactElement | null {
    if (outline.status === 'loading') return <LoadingState />;
    if (outline.status === 'failed') return <LoadFailedState onRetry={outline.retryLoad} />;
    if (typedPage) return null;
    const texts = query === '' ? READER_STRINGS.noOutline : READER_STRINGS.noOutlineMatch;
    return <EmptyState icon="table-of-contents" {...texts} />;
  }

  return (
    <SearchPicker
      title={READER_STRINGS.outline}
      searchLabel={READER_STRINGS.outlineSearchLabel}
      query={query}
      onQueryChange={setQuery}
      onSubmit={openFirstResult}
      onDismiss={onDismiss}
      data={entries}
      keyExtractor={({ page, lineIndex }) => `${page}:${lineIndex}`}
      renderItem={({ item }) => <OutlineRow entry={item} onPress={() => openEntry(item)} />}
      ListHeaderComponent={
        <>
          {query === '' && (
            <ListRow
              hasChevron
              icon="marker"
              title={READER_STRINGS.highlightsTitle}
              description={LIBRARY_STRINGS.formatHighlightCount(highlights.length)}
              onPress={() => closeAndRun(onOpenHighlights)}
            />
          )}
          {typedPage && (
            <ListRow
              icon="file-outline"
              title={READER_STRINGS.formatGoToPage(typedPage)}
              onPress={() => closeAndRun(() => reader.goToPage(typedPage))}
            />
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}
