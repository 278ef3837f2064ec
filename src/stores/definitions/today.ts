import { activeDutySchema } from '@/models/calculationRecord';
import { type AppSettings, DEFAULT_SETTINGS } from '@/models/settings';
import { activeDutyV1Schema } from '@/models/version1/calculationRecord';
import { defineValue } from '@/stores/storeDefinition';

export const TODAY_DEFINITIONS = {
  activeDuty: defineValue({
    key: 'activeDuty',
    version: 2,
    schema: activeDutySchema.nullable(),
    migrations: {
      1: activeDutyV1Schema.nullable().transform(
        (duty) =>
          duty && {
            calculation: addNewSettings(duty.calculation),
            performedDuty: duty.performedDuty && addNewSettings(duty.performedDuty),
          },
      ),
    },
    defaultValue: null,
    isLocal: true,
  }),
};

function addNewSettings<Value extends { settings: object }>(
  value: Value,
): Value & { settings: AppSettings } {
  return { ...value, settings: { ...DEFAULT_SETTINGS, ...value.settings } };
}
