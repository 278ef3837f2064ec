import { type ReactElement, useCallback, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { CalculatorDisplay } from '@/components/hours/CalculatorDisplay';
import { Keypad } from '@/components/hours/Keypad';
import { OperationRow } from '@/components/hours/OperationRow';
import { LoadFailedState } from '@/components/layouts/EmptyState';
import { Screen, SCREEN_STYLES } from '@/components/layouts/Screen';
import { Footnote, SectionTitle } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { HOUR_CALCULATOR_STRINGS } from '@/constants/strings/hours';
import { useHourCalculator } from '@/hooks/logbook/useHourCalculator';
import { useHourOperations } from '@/hooks/logbook/useHourOperations';
import { useDeviceTimeZone } from '@/hooks/time/useDeviceTimeZone';
import type { HourOperation } from '@/models/hourOperation';

export function HourCalculatorScreen(): ReactElement {
  const { operations, status, load, addOperation, deleteOperation, clearOperations } =
    useHourOperations();
  const { state, pressKey, reuseOperation } = useHourCalculator(addOperation);
  const deviceTimeZone = useDeviceTimeZone();
  const listRef = useRef<FlatList<HourOperation>>(null);
  const reuseAndScrollToTop = useCallback(
    (operation: HourOperation) => {
      reuseOperation(operation);
      listRef.current?.scrollToOffset({ offset: 0 });
    },
    [reuseOperation],
  );

  function renderEmptyHistory(): ReactElement | null {
    if (status === 'loading') return null;
    if (status === 'unreadable') return <LoadFailedState onRetry={load} />;
    return <Footnote>{HOUR_CALCULATOR_STRINGS.emptyHistory}</Footnote>;
  }

  return (
    <Screen title={HOUR_CALCULATOR_STRINGS.title} isScrollable={false}>
      <FlatList
        ref={listRef}
        data={operations}
        keyExtractor={(operation) => operation.id}
        contentContainerStyle={SCREEN_STYLES.content}
        ListHeaderComponent={
          <>
            <View className="gap-3">
              <CalculatorDisplay state={state} />
              <Keypad onPressKey={pressKey} />
            </View>
            <View className="-mr-3 min-h-12 flex-row items-center justify-between">
              <SectionTitle>{HOUR_CALCULATOR_STRINGS.historyTitle}</SectionTitle>
              {operations.length > 0 && (
                <AppButton
                  mode="text"
                  label={HOUR_CALCULATOR_STRINGS.clearHistory}
                  onPress={clearOperations}
                />
              )}
            </View>
          </>
        }
        ListEmptyComponent={renderEmptyHistory()}
        renderItem={({ item }) => (
          <OperationRow
            operation={item}
            timeZone={deviceTimeZone}
            onReuse={reuseAndScrollToTop}
            onDelete={deleteOperation}
          />
        )}
      />
    </Screen>
  );
}
