import { z } from 'zod';
import { utcInstantSchema } from '@/models/time';
import { defineValue } from '@/stores/storeDefinition';

export const BACKUP_DEFINITIONS = {
  /** A month of the roster with a higher revision has changed since. */
  lastBackup: defineValue({
    key: 'lastBackup',
    version: 1,
    schema: z.object({ createdAt: utcInstantSchema, rosterRevision: z.int() }).nullable(),
    defaultValue: null,
    isLocal: true,
  }),
};
