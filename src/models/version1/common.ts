import { z } from 'zod';

// The schemas of this directory describe released data. They never change, and import no others.

export const instantV1Schema = z.iso.datetime();
export const clockTimeV1Schema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const timeZoneV1Schema = z.string().min(1);
export const minutesV1Schema = z.int().nonnegative();
export const periodV1Schema = z.object({ fromUtc: instantV1Schema, toUtc: instantV1Schema });
export const regulationV1Schema = z.enum(['law', 'A', 'B', 'C', 'D', 'E']);
export const sunTypeV1Schema = z.enum(['exact', 'civil']);
export const speedV1Schema = z.int().min(80).max(600);
