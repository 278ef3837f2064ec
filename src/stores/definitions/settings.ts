import { rememberedChoicesSchema } from '@/models/formChoices';
import { appSettingsSchema, DEFAULT_SETTINGS } from '@/models/settings';
import { settingsV1Schema } from '@/models/version1/settings';
import { defineValue } from '@/stores/storeDefinition';

export const SETTINGS_DEFINITIONS = {
  settings: defineValue({
    key: 'settings',
    version: 2,
    schema: appSettingsSchema,
    migrations: {
      1: settingsV1Schema.transform((settings) => ({ ...DEFAULT_SETTINGS, ...settings })),
    },
    defaultValue: DEFAULT_SETTINGS,
    // The hours of earlier months are data, so they are added even when the settings stay.
    mergeRestored: (stored, restored) => ({
      ...stored,
      priorHours: { ...restored.priorHours, ...stored.priorHours },
    }),
  }),
  formChoices: defineValue({
    key: 'formChoices',
    version: 1,
    schema: rememberedChoicesSchema,
    defaultValue: {},
  }),
};
