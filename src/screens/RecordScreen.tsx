import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { RenameDialog } from '@/components/forms/InputDialog';
import { createInputRows } from '@/components/history/inputRows';
import { EmptyState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { CalculationCard } from '@/components/results/CalculationCard';
import { CalculationDetails } from '@/components/results/CalculationDetails';
import { FigureRows } from '@/components/results/FigureRows';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HISTORY_STRINGS as STRINGS } from '@/constants/strings/history';
import { useStores } from '@/hooks/appContext';
import { useRecordActions } from '@/hooks/history/useRecordActions';
import { useSettings } from '@/hooks/settings/useSettings';
import { useClockDisplay } from '@/hooks/time/useClockDisplay';
import { useDeviceTimeZone } from '@/hooks/time/useDeviceTimeZone';
import { useTodayEpochDay } from '@/hooks/time/useNowMin';
import { type ScreenProps, useAppNavigation } from '@/hooks/useAppNavigation';
import { type CalculationRecord, MAX_TITLE_LENGTH } from '@/models/calculationRecord';

export function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const record = useStore(useStores().history, ({ items }) =>
    items.find(({ id }) => id === route.params.recordId),
  );
  if (record) return <RecordView record={record} />;
  return (
    <Screen title={STRINGS.recordTitle}>
      <EmptyState
        icon="delete-outline"
        title={STRINGS.missingTitle}
        message={STRINGS.missingMessage}
      />
    </Screen>
  );
}

function RecordView({ record }: { record: CalculationRecord }): ReactElement {
  const navigation = useAppNavigation();
  const { timeDisplay } = useSettings();
  const deviceTimeZone = useDeviceTimeZone();
  const clock = useClockDisplay(deviceTimeZone, record.createdAt);
  const todayEpochDay = useTodayEpochDay(deviceTimeZone);
  const { duplicateRecord, renameRecord, deleteRecord } = useRecordActions();
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteAndClose(): Promise<void> {
    // After a slow write the user may be on another screen, which must stay open.
    if ((await deleteRecord(record)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={record.title}
      actions={[
        {
          icon: 'pencil-outline',
          label: COMMON_STRINGS.rename,
          onPress: () => setIsRenaming(true),
        },
        { icon: 'delete-outline', label: COMMON_STRINGS.delete, onPress: deleteAndClose },
      ]}
      footer={
        <AppButton
          isFlexible
          icon="content-copy"
          label={STRINGS.duplicate}
          onPress={() => duplicateRecord(record)}
        />
      }
    >
      <CalculationCard calculation={record} isLive={false} />
      {record.kind !== 'flight' && (
        <Section title={STRINGS.inputsTitle}>
          <FigureRows rows={createInputRows(record, timeDisplay, todayEpochDay)} />
        </Section>
      )}
      <CalculationDetails calculation={record} />
      <View className="px-1">
        <Footnote>{STRINGS.formatSavedAt(clock.formatDateTime(record.createdAt))}</Footnote>
        {record.kind !== 'flight' && (
          <Footnote>{STRINGS.formatEdition(record.ruleEdition)}</Footnote>
        )}
      </View>
      {isRenaming && (
        <RenameDialog
          name={record.title}
          maxLength={MAX_TITLE_LENGTH}
          onSubmit={(title) => renameRecord(record, title)}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
