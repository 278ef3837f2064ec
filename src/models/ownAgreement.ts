import { z } from 'zod';
import { minutesSchema } from './time';

/** The rules of the member's collective agreement. An absent rule is off. Each only warns. */
export const ownAgreementSchema = z.object({
  maxGroundTimeByDayMin: minutesSchema.optional(),
  maxGroundTimeByNightMin: minutesSchema.optional(),
  restAfterStandbyMin: minutesSchema.optional(),
  /** Added after a single-crew duty longer than `dutyThresholdMin`. */
  longDutyRest: z
    .object({ dutyThresholdMin: minutesSchema, extraRestMin: minutesSchema })
    .optional(),
  otherBaseAirportExtraRestMin: minutesSchema.optional(),
  maxSingleDayOffCountIn30Days: z.int().nonnegative().optional(),
  /** Lei 13.475, art. 51: an agreement may lower an airline's monthly days off to 9. */
  hasNineDaysOff: z.boolean().optional(),
});
export type OwnAgreement = z.infer<typeof ownAgreementSchema>;
