import { calculationRecordSchema } from '@/models/calculationRecord';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { calculationRecordV1Schema } from '@/models/version1/calculationRecord';
import { migrateRbac117Input } from '@/models/version1/migrateRbac117Input';
import { selectDecidingSettings } from '@/stores/history/selectDecidingSettings';
import { defineCollection } from '@/stores/storeDefinition';

export const HISTORY_DEFINITIONS = {
  history: defineCollection({
    keyPrefix: 'calculation:',
    version: 2,
    schema: calculationRecordSchema,
    migrations: {
      1: calculationRecordV1Schema.transform((record) => {
        const settings = { ...DEFAULT_SETTINGS, ...record.settings };
        return record.kind === 'rbac117'
          ? { ...record, settings, inputs: migrateRbac117Input(record.inputs) }
          : { ...record, settings };
      }),
    },
    toStored: (record) => ({
      ...record,
      settings: selectDecidingSettings(record.kind, record.settings),
    }),
  }),
};
