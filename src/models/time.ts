import { z } from 'zod';

/** An instant, as a UTC ISO string. */
export const utcInstantSchema = z.iso.datetime();

/** A time of day, as "HH:MM". */
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** A calendar month, as "YYYY-MM". */
export const calendarMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** An IANA zone name. Whether the device knows it is checked at calculation time. */
export const timeZoneSchema = z.string().min(1);

export const minutesSchema = z.int().nonnegative();

export const periodSchema = z.object({ fromUtc: utcInstantSchema, toUtc: utcInstantSchema });
export type Period = z.infer<typeof periodSchema>;
