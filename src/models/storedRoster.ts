import { z } from 'zod';
import type { RosterEntry } from './roster';
import { utcInstantSchema } from './time';

/** Marks an entry that mirrors the History record of the same id. Editing the entry removes it. */
export const recordSourceSchema = z.object({
  kind: z.enum(['flight', 'duty']),
  savedAt: utcInstantSchema,
});
export type RecordSource = z.infer<typeof recordSourceSchema>;

/** An entry as it is stored, before the work saved in History is merged into the duties. */
export type StoredEntry = RosterEntry & { source?: RecordSource };
