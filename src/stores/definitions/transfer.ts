import { importFormatsSchema } from '@/models/importFormat';
import { defineValue } from '@/stores/storeDefinition';

export const TRANSFER_DEFINITIONS = {
  importFormats: defineValue({
    key: 'importFormats',
    version: 1,
    schema: importFormatsSchema,
    defaultValue: { reportCodeKinds: {}, tableFormats: {} },
    mergeRestored: (stored, restored) => ({
      reportCodeKinds: { ...restored.reportCodeKinds, ...stored.reportCodeKinds },
      tableFormats: { ...restored.tableFormats, ...stored.tableFormats },
    }),
  }),
};
