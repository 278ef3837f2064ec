import { type ReactElement, useMemo, useState } from 'react';
import { ChoiceList } from '@/components/forms/ChoiceList';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Screen } from '@/components/layouts/Screen';
import { Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { ColumnRows } from '@/components/transfer/ColumnRows';
import { RowSection } from '@/components/transfer/RowSection';
import { COLUMN_STRINGS as STRINGS, IMPORT_STRINGS } from '@/constants/strings/import';
import { ROSTER_FORM_STRINGS } from '@/constants/strings/rosterForm';
import type { ImportDraft, TableInput } from '@/domain/import/importDraft';
import { parseDate } from '@/domain/import/parseDate';
import { findDateEvidence, listFormatGaps } from '@/domain/import/table/tableFormat';
import { formatDay } from '@/domain/time/calendarDay';
import { useImportSession } from '@/hooks/transfer/useImportSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import {
  type DateOrder,
  dateOrderSchema,
  tableClockSchema,
  tableContentSchema,
} from '@/models/importFormat';

export function ImportColumnsScreen(): ReactElement | null {
  const { draft } = useImportSession();
  return draft?.input.kind === 'table' ? <ColumnsForm draft={draft} input={draft.input} /> : null;
}

function describeDate(example: string, dateOrder: DateOrder): string {
  const epochDay = parseDate(example, dateOrder);
  return epochDay === null
    ? STRINGS.dateOrders[dateOrder]
    : formatDay(epochDay, "d 'de' MMMM 'de' y");
}

function ColumnsForm({ draft, input }: { draft: ImportDraft; input: TableInput }): ReactElement {
  const { table } = input;
  const navigation = useAppNavigation();
  const { setDraft } = useImportSession();
  const [choices, setChoices] = useState(input.format);
  // The review changes the codes while this screen waits under it.
  const format = { ...choices, codeKinds: input.format.codeKinds };
  const evidence = useMemo(
    () => findDateEvidence(table, choices.columns),
    [table, choices.columns],
  );
  const [gap] = listFormatGaps(table, format, evidence);

  function openReview(): void {
    const dateOrder = evidence.kind === 'ambiguous' ? format.dateOrder : null;
    setDraft({ ...draft, input: { ...input, format: { ...format, dateOrder } } });
    navigation.navigate('ImportReview', undefined, { pop: true });
  }

  const footer = (
    <>
      {gap && (
        <AppText
          variant="bodyMedium"
          color="onSurfaceVariant"
          aria-live="polite"
          className="w-full text-center"
        >
          {STRINGS.gaps[gap]}
        </AppText>
      )}
      <AppButton
        isFlexible
        label={IMPORT_STRINGS.review}
        disabled={gap !== undefined}
        onPress={openReview}
      />
    </>
  );

  return (
    <Screen title={STRINGS.title} footer={footer}>
      <RowSection title={STRINGS.clock}>
        <ChoiceList
          label={STRINGS.clock}
          values={tableClockSchema.options}
          valueLabels={ROSTER_FORM_STRINGS.clocks}
          valueHints={ROSTER_FORM_STRINGS.clockHints}
          value={format.clock}
          onChange={(clock) => setChoices({ ...format, clock })}
        />
      </RowSection>
      {evidence.kind === 'ambiguous' && (
        <RowSection title={STRINGS.formatDateOrder(evidence.example)}>
          <ChoiceList
            label={STRINGS.formatDateOrder(evidence.example)}
            values={dateOrderSchema.options}
            valueLabels={{
              dayFirst: describeDate(evidence.example, 'dayFirst'),
              monthFirst: describeDate(evidence.example, 'monthFirst'),
            }}
            value={format.dateOrder}
            onChange={(dateOrder) => setChoices({ ...format, dateOrder })}
          />
        </RowSection>
      )}
      <Section title={STRINGS.content}>
        <SegmentedChoice
          label={STRINGS.content}
          values={tableContentSchema.options}
          valueLabels={STRINGS.contents}
          value={format.content}
          hint={STRINGS.contentHints[format.content]}
          onChange={(content) => setChoices({ ...format, content })}
        />
      </Section>
      <ColumnRows
        table={table}
        columns={format.columns}
        onChange={(columns) => setChoices({ ...format, columns })}
      />
    </Screen>
  );
}
