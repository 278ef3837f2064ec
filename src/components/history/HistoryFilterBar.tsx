import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/primitives/Chip';
import { HISTORY_STRINGS } from '@/constants/strings/history';
import { HISTORY_FILTERS, type HistoryFilter } from '@/hooks/history/useHistorySections';

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

export function HistoryFilterBar({ filter, onChange }: HistoryFilterBarProps): ReactElement {
  return (
    <View className="w-full max-w-content self-center pt-2">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View
          role="radiogroup"
          aria-label={HISTORY_STRINGS.filterLabel}
          className="flex-row gap-1 px-4"
        >
          {HISTORY_FILTERS.map((option) => (
            <Chip
              key={option}
              label={HISTORY_STRINGS.filters[option]}
              isSelected={option === filter}
              onPress={() => onChange(option)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
