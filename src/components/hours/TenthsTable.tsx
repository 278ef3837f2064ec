import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { CONVERTER_STRINGS } from '@/constants/strings/hours';
import { findTenthsRow, formatDecimalHours, TENTHS_TABLE } from '@/domain/time/decimalHours';

const COLUMNS = [TENTHS_TABLE.slice(0, 6), TENTHS_TABLE.slice(6)];

/** The one-decimal table, with the row of `minutes` highlighted. */
export function TenthsTable({ minutes }: { minutes: number | null }): ReactElement {
  const activeRow = minutes === null ? null : findTenthsRow(minutes);
  return (
    <Section title={CONVERTER_STRINGS.tableTitle}>
      <View className="-mx-2 flex-row flex-wrap gap-x-2">
        {COLUMNS.map((rows, columnIndex) => (
          <View key={columnIndex} className="grow">
            {rows.map((row) => (
              <View
                key={row.tenths}
                accessible
                testID={row === activeRow ? 'active-tenths-row' : undefined}
                className={`flex-row items-center justify-between gap-2 rounded-lg px-2 py-1 ${row === activeRow ? 'bg-primaryContainer' : 'bg-transparent'}`}
              >
                <AppText variant="bodyMedium">
                  {CONVERTER_STRINGS.formatMinuteRange(row.fromMin, row.toMin)}
                </AppText>
                <AppText variant="titleMedium">{formatDecimalHours(row.toMin, 1)}</AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
      <Footnote>{CONVERTER_STRINGS.tableNote}</Footnote>
    </Section>
  );
}
