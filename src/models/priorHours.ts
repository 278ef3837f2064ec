import { z } from 'zod';
import { calendarMonthSchema, minutesSchema } from './time';

/** Hours that the roster does not hold, by month at the base. They add to the roster's own. */
export const priorHoursSchema = z.record(
  calendarMonthSchema,
  z.object({ flightMin: minutesSchema.optional(), workMin: minutesSchema.optional() }),
);
export type PriorHours = z.infer<typeof priorHoursSchema>;
