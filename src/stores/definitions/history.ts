import { calculationRecordSchema } from '@/models/calculationRecord';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { calculationRecordV1Schema } from '@/models/version1/calculationRecord';
import { defineCollection } from '@/stores/storeDefinition';

export const HISTORY_DEFINITIONS = {
  history: defineCollection({
    keyPrefix: 'calculation:',
    version: 2,
    schema: calculationRecordSchema,
    migrations: {
      1: calculationRecordV1Schema.transform((record) => ({
        ...record,
        settings: { ...DEFAULT_SETTINGS, ...record.settings },
      })),
    },
  }),
};
