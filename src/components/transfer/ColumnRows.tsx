import { type ReactElement, useMemo, useState } from 'react';
import { ChoiceDialog } from '@/components/forms/ChoiceList';
import { ListRow } from '@/components/lists/ListRow';
import { COLUMN_STRINGS as STRINGS } from '@/constants/strings/import';
import type { Table } from '@/domain/import/table/splitTable';
import { listSamples } from '@/domain/import/table/tableFormat';
import { type ColumnMapping, type TableField, tableFieldSchema } from '@/models/importFormat';
import { RowSection } from './RowSection';

const MAX_TEXT_LENGTH = 60;
const CHOICES = ['ignored', ...tableFieldSchema.options] as const;
const CHOICE_LABELS = { ignored: STRINGS.ignored, ...STRINGS.fields };

interface ColumnRowsProps {
  table: Table;
  columns: ColumnMapping;
  onChange(columns: ColumnMapping): void;
}

/** One row for each column that has values, with its first value and its field. */
export function ColumnRows({ table, columns, onChange }: ColumnRowsProps): ReactElement {
  const samples = useMemo(() => listSamples(table), [table]);
  const [editedColumn, setEditedColumn] = useState<number | null>(null);
  const getTitle = (column: number): string =>
    table.titles[column]?.slice(0, MAX_TEXT_LENGTH) || STRINGS.formatUntitled(column + 1);
  const getChoice = (column: number): TableField | 'ignored' =>
    tableFieldSchema.options.find((field) => columns[field] === column) ?? 'ignored';

  function assignColumn(column: number, choice: TableField | 'ignored'): void {
    const others = Object.fromEntries(
      Object.entries(columns).filter(([, other]) => other !== column),
    );
    onChange(choice === 'ignored' ? others : { ...others, [choice]: column });
  }

  return (
    <RowSection title={STRINGS.columnsTitle}>
      {samples.map(
        (sample, column) =>
          Boolean(sample || table.titles[column]) && (
            <ListRow
              key={column}
              title={getTitle(column)}
              description={sample.slice(0, MAX_TEXT_LENGTH) || undefined}
              value={CHOICE_LABELS[getChoice(column)]}
              onPress={() => setEditedColumn(column)}
            />
          ),
      )}
      {editedColumn !== null && (
        <ChoiceDialog
          label={getTitle(editedColumn)}
          values={CHOICES}
          valueLabels={CHOICE_LABELS}
          value={getChoice(editedColumn)}
          onChange={(choice) => assignColumn(editedColumn, choice)}
          onDismiss={() => setEditedColumn(null)}
        />
      )}
    </RowSection>
  );
}
