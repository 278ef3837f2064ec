import { copyRecordsToRoster } from './history/copyRecordsToRoster';
import { migrateActiveDuty } from './migrateActiveDuty';
import type { OneTimeMigration } from './migrationRunner';

/** In the order in which they run. The roster shows nothing until all have completed. */
export const ONE_TIME_MIGRATIONS: readonly OneTimeMigration[] = [
  { id: 'records', run: copyRecordsToRoster },
  { id: 'activeDuty', run: migrateActiveDuty },
];
