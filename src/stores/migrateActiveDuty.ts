import { type DutyQuery, toDutyEntry } from '@/domain/duty/toDutyEntry';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { type ActiveDutyV1, activeDutyV1Schema } from '@/models/version1/calculationRecord';
import { migrateRbac117Input } from '@/models/version1/migrateRbac117Input';
import { readEntry } from '@/services/storedEntries';
import type { MigrationContext } from './migrationRunner';
import { UnreadEntriesError } from './unreadEntriesError';

const ACTIVE_DUTY_KEY = 'activeDuty';
const ACTIVE_DUTY_FORMAT = { version: 1, schema: activeDutyV1Schema.nullable() };

/** A fixed id makes a repeated run replace the entry of the first. */
const MIGRATED_ENTRY_ID = 'activeDuty';

/** Moves the tracked duty of storage version 1 into the roster. */
export async function migrateActiveDuty({ storage, database }: MigrationContext): Promise<void> {
  const outcome = await readEntry(storage, ACTIVE_DUTY_KEY, ACTIVE_DUTY_FORMAT);
  if (outcome.status === 'absent') return;
  if (outcome.status !== 'loaded') {
    throw new UnreadEntriesError(1, outcome.status === 'damaged' ? [ACTIVE_DUTY_KEY] : []);
  }
  // Ending a tracked duty saved it in History, and that record is already in the roster.
  if (outcome.value && !outcome.value.performedDuty) {
    const entry = toDutyEntry(toDutyQuery(outcome.value.calculation), MIGRATED_ENTRY_ID);
    await database.commit({ save: [entry], remove: [] });
  }
  await storage.removeItem(ACTIVE_DUTY_KEY);
}

function toDutyQuery(calculation: ActiveDutyV1['calculation']): DutyQuery {
  const settings = { ...DEFAULT_SETTINGS, ...calculation.settings };
  return calculation.kind === 'rbac117'
    ? { ...calculation, settings, inputs: migrateRbac117Input(calculation.inputs) }
    : { ...calculation, settings };
}
