import { AirportPicker } from '@/components/airports/AirportPicker';
import { DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { SETTINGS_STRINGS as STRINGS } from '@/constants/strings/settings';
import { getTimeZoneLabel } from '@/constants/timeZones';
import type { CrewType } from '@/models/dutyInput';
import {
  aircraftCategorySchema,
  type AppSettings,
  BREAK_CREDIT_RATIO_RANGE,
  BREAK_RANGE_MIN,
  OPERATOR_DUTY_RANGE_MIN,
  POST_FLIGHT_RANGE_MIN,
  ruleProfileSchema,
  SPEED_RANGE_KT,
  sunTypeSchema,
} from '@/models/settings';
import {
  createChoiceSetting,
  createDurationSetting,
  createIntegerSetting,
  createNightBoundSetting,
  type SettingDefinition,
} from './settingFactories';

function createPostFlightSetting(
  key: 'postFlightDomesticMin' | 'postFlightIntlMin',
): SettingDefinition {
  return createIntegerSetting({
    label: STRINGS[key],
    fieldLabel: STRINGS.minutesLabel,
    unit: STRINGS.minutesUnit,
    range: POST_FLIGHT_RANGE_MIN,
    getValue: (settings) => settings[key],
    toChanges: (minutes) => ({ [key]: minutes }),
  });
}

function createOperatorDutySetting(crewType: CrewType): SettingDefinition {
  return createDurationSetting({
    label: DUTY_FORM_STRINGS.crewTypes[crewType],
    getRange: () => OPERATOR_DUTY_RANGE_MIN,
    getValue: (settings) => settings.operatorDutyLimitsMin[crewType],
    toChanges: (minutes, settings) => ({
      operatorDutyLimitsMin: { ...settings.operatorDutyLimitsMin, [crewType]: minutes },
    }),
  });
}

function formatBase({ baseAirport, baseTimeZone }: AppSettings): string {
  return baseAirport?.icao ?? getTimeZoneLabel(baseTimeZone);
}

export const SETTING_DEFINITIONS = {
  baseTimeZone: {
    label: STRINGS.baseTimeZone,
    icon: 'home-clock-outline',
    formatValue: formatBase,
    formatChip: (settings) => STRINGS.formatBaseChip(formatBase(settings)),
    renderEditor: ({ updateSettings, onDismiss }) => (
      <AirportPicker
        title={STRINGS.baseTimeZone}
        onChange={(baseAirport) => updateSettings({ baseAirport })}
        onDismiss={onDismiss}
      />
    ),
  },
  applicableRegulation: {
    label: STRINGS.applicableRegulation,
    icon: 'scale-balance',
    formatValue: ({ applicableRegulation }) =>
      applicableRegulation ? STRINGS.regulations[applicableRegulation] : STRINGS.notChosen,
    formatChip: ({ applicableRegulation }) =>
      applicableRegulation ? STRINGS.regulations[applicableRegulation] : STRINGS.chooseRegulation,
  },
  aircraftCategory: createChoiceSetting('aircraftCategory', {
    label: STRINGS.aircraftCategory,
    icon: 'airplane',
    values: aircraftCategorySchema.options,
    valueLabels: STRINGS.aircraftCategories,
  }),
  ruleProfile: createChoiceSetting('ruleProfile', {
    label: STRINGS.ruleProfile,
    values: ruleProfileSchema.options,
    valueLabels: STRINGS.ruleProfiles,
    valueHints: STRINGS.ruleProfileHints,
  }),
  postFlightDomesticMin: createPostFlightSetting('postFlightDomesticMin'),
  postFlightIntlMin: createPostFlightSetting('postFlightIntlMin'),

  operatorSingleDuty: createOperatorDutySetting('single'),
  operatorAugmentedDuty: createOperatorDutySetting('augmented'),
  operatorDoubleDuty: createOperatorDutySetting('double'),
  nightStart: createNightBoundSetting('nightStart'),
  nightEnd: createNightBoundSetting('nightEnd'),
  breakMinMin: createDurationSetting({
    label: STRINGS.breakMin,
    getRange: (settings) => ({ min: BREAK_RANGE_MIN.min, max: settings.breakMaxMin }),
    getValue: (settings) => settings.breakMinMin,
    toChanges: (breakMinMin) => ({ breakMinMin }),
  }),
  breakMaxMin: createDurationSetting({
    label: STRINGS.breakMax,
    getRange: (settings) => ({ min: settings.breakMinMin, max: BREAK_RANGE_MIN.max }),
    getValue: (settings) => settings.breakMaxMin,
    toChanges: (breakMaxMin) => ({ breakMaxMin }),
  }),
  breakCreditRatio: createIntegerSetting({
    label: STRINGS.breakCreditRatio,
    fieldLabel: STRINGS.percentLabel,
    unit: '%',
    range: { min: BREAK_CREDIT_RATIO_RANGE.min * 100, max: BREAK_CREDIT_RATIO_RANGE.max * 100 },
    getValue: (settings) => Math.round(settings.breakCreditRatio * 100),
    toChanges: (percent) => ({ breakCreditRatio: percent / 100 }),
  }),

  defaultSunType: createChoiceSetting('defaultSunType', {
    label: STRINGS.defaultSunType,
    values: sunTypeSchema.options,
    valueLabels: STRINGS.sunTypes,
    valueHints: STRINGS.sunTypeHints,
  }),
  defaultSpeedKt: createIntegerSetting({
    label: STRINGS.defaultSpeed,
    fieldLabel: STRINGS.knotsLabel,
    unit: STRINGS.knotsUnit,
    range: SPEED_RANGE_KT,
    getValue: (settings) => settings.defaultSpeedKt,
    toChanges: (defaultSpeedKt) => ({ defaultSpeedKt }),
  }),
  decimalPlaces: createChoiceSetting('decimalPlaces', {
    label: STRINGS.decimalPlaces,
    values: [1, 2],
    valueLabels: STRINGS.decimalPlaceLabels,
  }),
  timeDisplay: createChoiceSetting('timeDisplay', {
    label: STRINGS.timeDisplay,
    values: ['local', 'utc'],
    valueLabels: STRINGS.timeDisplays,
  }),
  theme: createChoiceSetting('theme', {
    label: STRINGS.theme,
    values: ['system', 'light', 'dark'],
    valueLabels: STRINGS.themes,
  }),
} satisfies Record<string, SettingDefinition>;

export type SettingName = keyof typeof SETTING_DEFINITIONS;
