import fc from 'fast-check';
import { compactLegLog } from '@/domain/logbook/legLog';
import { createPlaceholderAirport } from '@/domain/roster/airports';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import { airportSchema } from '@/models/airport';
import {
  dutyEntrySchema,
  groundActivitySchema,
  legSchema,
  periodEntrySchema,
} from '@/models/roster';
import { findAirport } from './importFixtures';

const FIRST_MIN = toEpochMin('2027-03-01T00:00:00Z');
const ENTRY_SPACING_MIN = 10_000;
const ACTIVITY_SPACING_MIN = 2000;

const textArbitrary = fc.oneof(
  fc.string({ minLength: 1, unit: 'grapheme' }),
  fc.string({ minLength: 1, unit: fc.constantFrom(...`=+-@'";,\t\r\n 0aç`) }),
);
const customAirport = {
  id: 'farm',
  icao: 'SD00',
  name: 'Fazenda "Boa"; 1',
  lat: -15.1,
  lon: -50.25,
  tz: 'America/Cuiaba',
  custom: true,
};
const airportArbitrary = fc.constantFrom(
  findAirport('GRU'),
  findAirport('LIS'),
  customAirport,
  { ...customAirport, icao: 'SBGR' },
  createPlaceholderAirport('America/Manaus'),
  createPlaceholderAirport('Europe/Lisbon'),
);

/** Generates values from the schema itself, so that a field added to it is covered. */
function createArbitrary(schema) {
  if (schema === airportSchema) return airportArbitrary;
  const { def } = schema;
  switch (def.type) {
    case 'object': {
      const fields = Object.entries(def.shape).map(([key, field]) => [key, createArbitrary(field)]);
      return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
    }
    case 'optional':
      return fc.option(createArbitrary(def.innerType), { nil: undefined, freq: 2 });
    case 'union':
      return fc.oneof(...def.options.map(createArbitrary));
    case 'enum':
      return fc.constantFrom(...schema.options);
    case 'literal':
      return fc.constantFrom(...def.values);
    case 'boolean':
      return fc.boolean();
    case 'number':
      return fc.nat(900).filter((value) => schema.safeParse(value).success);
    case 'string':
      return def.format === 'datetime'
        ? fc.integer({ min: -3000, max: 9000 }).map((minutes) => toUtcIso(FIRST_MIN + minutes))
        : textArbitrary;
    default:
      throw new Error(`No arbitrary for schema type ${def.type}`);
  }
}

function createSpan(startMin, durationMin) {
  return { startUtc: toUtcIso(startMin), endUtc: toUtcIso(startMin + durationMin) };
}

const plansArbitrary = fc.array(
  fc.record({
    fields: fc.oneof(
      createArbitrary(dutyEntrySchema.omit({ activities: true })),
      createArbitrary(periodEntrySchema),
    ),
    offsetMin: fc.nat(1500),
    durationMin: fc.oneof(fc.constant(1440), fc.constant(1439), fc.integer({ min: 1, max: 1900 })),
    activities: fc.array(
      fc.oneof(createArbitrary(legSchema), createArbitrary(groundActivitySchema)),
      { maxLength: 3 },
    ),
  }),
  { minLength: 1, maxLength: 4 },
);

/** Entries in time order that use every field of the roster's schemas. */
export const entriesArbitrary = plansArbitrary.map((plans) =>
  plans.map(({ fields, offsetMin, durationMin, activities }, index) => {
    const id = `${index}${fields.id}`;
    const startMin = FIRST_MIN + index * ENTRY_SPACING_MIN + offsetMin;
    if (fields.kind !== 'duty') return { ...fields, id, ...createSpan(startMin, durationMin) };
    return {
      ...fields,
      id,
      reportUtc: toUtcIso(startMin),
      activities: activities.map((activity, activityIndex) => ({
        ...activity,
        ...createSpan(startMin + offsetMin + activityIndex * ACTIVITY_SPACING_MIN, durationMin),
        ...(activity.kind === 'leg' && { log: compactLegLog(activity.log ?? {}) }),
      })),
    };
  }),
);
