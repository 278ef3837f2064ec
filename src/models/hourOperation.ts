import { z } from 'zod';
import { minutesSchema, utcInstantSchema } from './time';

export const MAX_HOUR_OPERATION_COUNT = 200;

/** Keeps a full history far below the size that Android can read from one storage key. */
export const MAX_TERM_COUNT = 100;

export const hourTermSchema = z.object({ sign: z.enum(['+', '-']), minutes: minutesSchema });
export type HourTerm = z.infer<typeof hourTermSchema>;

export const hourOperationSchema = z.object({
  id: z.string().min(1),
  sequence: z.array(hourTermSchema).min(1),
  resultMin: z.int(),
  createdAt: utcInstantSchema,
});
export type HourOperation = z.infer<typeof hourOperationSchema>;
