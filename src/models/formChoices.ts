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

const CREW_FIELDS = { crewType: true, international: true } as const;

/** What each form remembers between uses. Times, zones and one-off exceptions are left out. */
export const formChoicesSchema = z.object({
  rbac117: rbac117InputSchema
    .pick({
      ...CREW_FIELDS,
      legCount: true,
      acclimatised: true,
      crewRole: true,
      restClass: true,
      pilotCount: true,
    })
    .required()
    .extend({ appendix: appendixSchema.nullable() }),
  appE: appendixEInputSchema.pick({ ...CREW_FIELDS, legCount: true, operatorAuthorised: true }),
  taxi: airTaxiInputSchema.pick(CREW_FIELDS),
  split: splitDutyInputSchema.pick({ serviceType: true, international: true }),
  duty: crewDutyInputSchema.pick({ international: true }),
  rest: crewRestInputSchema.pick({
    crewType: true,
    crewCount: true,
    restGroupSize: true,
    excludedAfterTakeoffMin: true,
    excludedBeforeLandingMin: true,
  }),
  timeEntry: z.object({ isUtc: z.boolean() }),
});
export type FormChoices = z.infer<typeof formChoicesSchema>;

const DEFAULT_CREW = { crewType: 'single', international: false } as const;

/** Where a choice changes the limit, the default is the strict one. */
export const DEFAULT_FORM_CHOICES: FormChoices = {
  rbac117: {
    ...DEFAULT_CREW,
    appendix: null,
    legCount: 2,
    acclimatised: true,
    crewRole: 'flight',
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
  timeEntry: { isUtc: false },
};
