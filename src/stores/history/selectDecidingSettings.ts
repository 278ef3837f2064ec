import type { CalculationKind } from '@/models/calculationRecord';
import type { StoredSettings } from '@/models/recordedSettings';
import type { AppSettings } from '@/models/settings';

const FLIGHT_SETTING_NAMES = ['baseTimeZone', 'decimalPlaces'] as const;

const DUTY_SETTING_NAMES = [
  'baseTimeZone',
  'aircraftCategory',
  'applicableRegulation',
  'isAirline',
  'hasAgreementAbove12Hours',
  'postFlightDomesticMin',
  'postFlightIntlMin',
] as const;

const OPERATOR_SETTING_NAMES = [
  'ruleProfile',
  'operatorDutyLimitsMin',
  'nightStart',
  'nightEnd',
  'breakCreditRatio',
  'breakMinMin',
  'breakMaxMin',
] as const;

/** Returns the settings that decide the figures of a calculation of `kind`. */
export function selectDecidingSettings(
  kind: CalculationKind,
  settings: AppSettings,
): StoredSettings {
  const usesOperatorProfile =
    (kind === 'taxi' || kind === 'split') && settings.ruleProfile === 'operator';
  const names: (keyof StoredSettings)[] = [
    ...(kind === 'flight' ? FLIGHT_SETTING_NAMES : DUTY_SETTING_NAMES),
    ...(usesOperatorProfile ? OPERATOR_SETTING_NAMES : []),
  ];
  return Object.fromEntries(names.map((name) => [name, settings[name]]));
}
