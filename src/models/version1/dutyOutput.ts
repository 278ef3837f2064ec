import { z } from 'zod';
import {
  clockTimeV1Schema,
  instantV1Schema,
  minutesV1Schema,
  periodV1Schema,
  regulationV1Schema,
} from './common';

// prettier-ignore
const citationIdSchema = z.enum([
  'art16', 'art17', 'art19', 'art32', 'art33', 'art35', 'art37', 'art38', 'art39', 'art40', 'art41',
  'art42', 'art48', 'art49',
  'tableA1', 'tableA4', 'tableB1', 'tableB2', 'tableB3', 'tableC1', 'tableD2', 'tableD3', 'tableE2',
  'B117.9', 'B117.13', 'B117.17', 'B117.23', 'B117.25', 'B117.27', 'B117.29',
  'C117.17', 'C117.23', 'C117.25', 'C117.27', 'C117.29',
  'D117.7', 'D117.17', 'D117.23', 'D117.25', 'D117.27', 'D117.29',
  'E117.7', 'E117.13', 'E117.17', 'E117.23', 'E117.25', 'E117.27', 'E117.29',
]);

const conditionCodeSchema = z.enum([
  'domesticAugmentedCrew',
  'domesticDoubleCrew',
  'collectiveAgreement',
  'strictNightReading',
  'extraLegNeedsRest',
  'unknownAcclimatisation',
  'threeLegCap',
  'nonComplexOperation',
  'aeromedicalLongDuty',
  'longDuty',
  'cockpitTimeLimit',
  'woclEndsDuty',
  'woclReducesLimit',
  'breakAwayFromBase',
  'breakNeedsRestPlace',
  'breakNeedsPrivateRoom',
  'breakOutsideLaw',
]);

const countedDutySchema = z.object({
  dayMin: minutesV1Schema,
  nightRawMin: minutesV1Schema,
  nightConvertedMin: minutesV1Schema,
  breakCreditMin: minutesV1Schema,
  postFlightDayMin: minutesV1Schema,
  totalDutyMin: minutesV1Schema,
});

const dutyOutputSchema = z.object({
  postFlightMin: minutesV1Schema,
  dutyEndUtc: instantV1Schema,
  segments: z.array(
    periodV1Schema.extend({
      kind: z.enum(['work', 'day', 'night', 'wocl', 'break', 'postFlight']),
    }),
  ),
  minimumRest: z
    .object({
      regulation: regulationV1Schema,
      basisDutyMin: minutesV1Schema,
      zoneSupplementMin: minutesV1Schema,
      restMin: minutesV1Schema,
      earliestReportUtc: instantV1Schema,
      citationIds: z.array(citationIdSchema),
    })
    .nullable(),
  conditionCodes: z.array(conditionCodeSchema),
  citationIds: z.array(citationIdSchema),
});

const limitedDutySchema = dutyOutputSchema.extend({
  maxFlightMin: minutesV1Schema.nullable(),
  statutoryCutoffUtc: instantV1Schema.nullable(),
  extension: z.object({
    extensionMin: minutesV1Schema,
    latestCutoffUtc: instantV1Schema.nullable(),
    statutoryCutoffUtc: instantV1Schema.nullable(),
    citationId: citationIdSchema,
  }),
});

export const dutyLimitV1Schema = limitedDutySchema.extend({
  maxDutyMin: minutesV1Schema,
  latestCutoffUtc: instantV1Schema,
  countedDuty: countedDutySchema.nullable(),
  tableCell: z
    .object({
      reportFrom: clockTimeV1Schema,
      reportTo: clockTimeV1Schema,
      maxDutyMin: minutesV1Schema,
    })
    .nullable(),
});

export const splitDutyOutputV1Schema = limitedDutySchema.extend({
  ...countedDutySchema.shape,
  breakMin: minutesV1Schema,
  limitMin: minutesV1Schema,
  excessMin: z.int(),
  latestCutoffUtc: instantV1Schema.nullable(),
});

export const crewDutyOutputV1Schema = dutyOutputSchema.extend({
  dutyMin: minutesV1Schema,
  countedDuty: countedDutySchema.nullable(),
});

export const crewRestOutputV1Schema = z.object({
  availableMin: minutesV1Schema,
  slotMin: minutesV1Schema,
  landingUtc: instantV1Schema,
  slots: z.array(periodV1Schema.extend({ memberCount: z.int() })),
  minimumSlotMin: minutesV1Schema,
  minimumLandingPilotSlotMin: minutesV1Schema,
});
