import { z } from 'zod';
import {
  airTaxiInputSchema,
  appendixEInputSchema,
  appendixSchema,
  crewDutyInputSchema,
  crewRestInputSchema,
  rbac117InputSchema,
  splitDutyInputSchema,
} from './dutyInput';
import { flightInputSchema } from './flight';
import { rosterChoicesSchema } from './rosterChoices';
import type { AppSettings } from './settings';
import { timeZoneSchema } from './time';

const CREW_FIELDS = { crewType: true, international: true } as const;

/**
 * The choices that the user has changed, by form. Every field is optional, so a new form or choice
 * needs no migration. Times, zones and one-off exceptions are left out.
 */
export const rememberedChoicesSchema = z
  .object({
    rbac117: rbac117InputSchema
      .pick({
        ...CREW_FIELDS,
        legCount: true,
        restClass: true,
        pilotCount: true,
      })
      .extend({ appendix: appendixSchema.nullable() })
      .partial(),
    appE: appendixEInputSchema
      .pick({ ...CREW_FIELDS, legCount: true, operatorAuthorised: true })
      .partial(),
    taxi: airTaxiInputSchema.pick(CREW_FIELDS).partial(),
    split: splitDutyInputSchema.pick({ serviceType: true, international: true }).partial(),
    duty: crewDutyInputSchema.pick({ international: true }).partial(),
    rest: crewRestInputSchema
      .pick({
        crewType: true,
        crewCount: true,
        restGroupSize: true,
        excludedAfterTakeoffMin: true,
        excludedBeforeLandingMin: true,
      })
      .partial(),
    flight: flightInputSchema
      .pick({ basis: true, mode: true, speedKt: true, sunType: true })
      .extend({ chosenTimeZone: timeZoneSchema.nullable() })
      .partial(),
    roster: rosterChoicesSchema.partial(),
    timeEntry: z.object({ isUtc: z.boolean() }).partial(),
  })
  .partial();
export type RememberedChoices = z.infer<typeof rememberedChoicesSchema>;

/** Every choice of every form. */
export type FormChoices = {
  [Form in keyof RememberedChoices]-?: Required<NonNullable<RememberedChoices[Form]>>;
};

const DEFAULT_CREW = { crewType: 'single', international: false } as const;

/** Where a choice changes the limit, the default is the strict one. */
export function createDefaultChoices(settings: AppSettings): FormChoices {
  return {
    rbac117: {
      ...DEFAULT_CREW,
      appendix: null,
      legCount: 2,
      restClass: 3,
      pilotCount: 1,
    },
    appE: { ...DEFAULT_CREW, legCount: 2, operatorAuthorised: false },
    taxi: DEFAULT_CREW,
    split: { serviceType: 'taxi', international: false },
    duty: { international: false },
    rest: {
      crewType: 'augmented',
      crewCount: 3,
      restGroupSize: 1,
      excludedAfterTakeoffMin: 30,
      excludedBeforeLandingMin: 45,
    },
    flight: {
      basis: 'block',
      mode: 'auto',
      speedKt: settings.defaultSpeedKt,
      sunType: settings.defaultSunType,
      chosenTimeZone: null,
    },
    roster: { clock: settings.timeDisplay, airportCodeKind: 'iata' },
    timeEntry: { isUtc: false },
  };
}

type SettingLink = {
  [Form in keyof FormChoices]: {
    setting: keyof AppSettings;
    form: Form;
    choice: keyof FormChoices[Form];
  };
}[keyof FormChoices];

/** The choices whose default is a setting. */
const SETTING_LINKS: SettingLink[] = [
  { setting: 'defaultSpeedKt', form: 'flight', choice: 'speedKt' },
  { setting: 'defaultSunType', form: 'flight', choice: 'sunType' },
  { setting: 'timeDisplay', form: 'roster', choice: 'clock' },
];

/**
 * Removes each choice whose setting is in `changes`, so that the latest change wins. Returns
 * `choices` itself when there is none to remove.
 */
export function removeOverriddenChoices(
  choices: RememberedChoices,
  changes: Partial<AppSettings>,
): RememberedChoices {
  let remainingChoices = choices;
  for (const { setting, form, choice } of SETTING_LINKS) {
    const formChoices = remainingChoices[form] ?? {};
    if (!(setting in changes && choice in formChoices)) continue;
    const otherEntries = Object.entries(formChoices).filter(([name]) => name !== choice);
    remainingChoices = { ...remainingChoices, [form]: Object.fromEntries(otherEntries) };
  }
  return remainingChoices;
}
