import { z } from 'zod';
import { speedV1Schema, sunTypeV1Schema } from './common';

/** Flight Time's last choices, with the defaults then in force. */
export const flightChoicesV1Schema = z.object({
  basis: z.enum(['block', 'air']),
  mode: z.enum(['auto', 'manual']),
  speedKt: speedV1Schema,
  sunType: sunTypeV1Schema,
  defaultSpeedKt: speedV1Schema,
  defaultSunType: sunTypeV1Schema,
});
