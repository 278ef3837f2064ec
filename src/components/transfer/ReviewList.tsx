import { type ReactElement, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { SCREEN_STYLES } from '@/components/layouts/Screen';
import { Footnote, SectionTitle } from '@/components/layouts/Section';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { REVIEW_STRINGS as STRINGS } from '@/constants/strings/import';
import { ROSTER_FORM_STRINGS } from '@/constants/strings/rosterForm';
import { getEntryDay } from '@/domain/rosterView/entryClock';
import { formatMonth } from '@/domain/time/calendarDay';
import { useClockSettings } from '@/hooks/roster/useRosterChoices';
import { ReviewHeader, type ReviewHeaderProps } from './ReviewHeader';
import { REVIEW_FILTERS, type ReviewFilter, type ReviewItem, selectItems } from './reviewItems';
import { ProblemRow, ReviewEntryRow } from './ReviewRows';

/** Keeps the filters in view above the first line. */
const FILTERS_HEIGHT = 104;

/** The header, the filters and the rows of a review. */
export function ReviewList(props: Omit<ReviewHeaderProps, 'onShowProblems'>): ReactElement {
  const { review } = props;
  const clockSettings = useClockSettings();
  const [chosenFilter, setChosenFilter] = useState<ReviewFilter>('all');
  const listRef = useRef<FlatList<ReviewItem>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  // A filter that selects every row, or none, is left out.
  const options = useMemo(
    () =>
      REVIEW_FILTERS.map((filter) => ({ filter, items: selectItems(review, filter) })).filter(
        ({ filter, items }) =>
          items.length > 0 &&
          (filter === 'all' || filter === 'problems' || items.length < review.rows.length),
      ),
    [review],
  );
  const { filter, items = [] } =
    options.find((option) => option.filter === chosenFilter) ?? options[0] ?? {};

  function showProblems(): void {
    setChosenFilter('problems');
    listRef.current?.scrollToOffset({ offset: headerHeight - FILTERS_HEIGHT });
  }

  function getMonthTitle(item: ReviewItem | undefined): string | null {
    return item && 'entry' in item ? formatMonth(getEntryDay(item.entry, clockSettings)) : null;
  }

  function renderItem({ item, index }: { item: ReviewItem; index: number }): ReactElement {
    const monthTitle = getMonthTitle(item);
    return (
      <View className="gap-2 pt-2">
        {monthTitle && monthTitle !== getMonthTitle(items[index - 1]) && (
          <SectionTitle>{monthTitle}</SectionTitle>
        )}
        {'entry' in item ? <ReviewEntryRow row={item} /> : <ProblemRow problem={item} />}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="review-list"
      tabIndex={0}
      data={items}
      keyExtractor={(item, index) => ('entry' in item ? item.entry.id : `${index}`)}
      renderItem={renderItem}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      contentContainerStyle={SCREEN_STYLES.content}
      ListHeaderComponent={
        <View
          className="gap-3"
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <ReviewHeader {...props} onShowProblems={showProblems} />
          {options.length > 1 && (
            <ChipRow>
              {options.map((option) => (
                <Chip
                  key={option.filter}
                  label={`${STRINGS.filters[option.filter]} ${STRINGS.formatNumber(option.items.length)}`}
                  isSelected={option.filter === filter}
                  onPress={() => setChosenFilter(option.filter)}
                />
              ))}
            </ChipRow>
          )}
        </View>
      }
      ListFooterComponent={
        filter && filter !== 'problems' ? (
          <View className="pt-3">
            <Footnote>
              {ROSTER_FORM_STRINGS.formatClockChip(ROSTER_FORM_STRINGS.clocks[clockSettings.clock])}
            </Footnote>
          </View>
        ) : null
      }
    />
  );
}
