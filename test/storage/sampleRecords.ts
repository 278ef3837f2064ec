import { decodeEntry } from '@/services/storedEntries';
import { STORE_DEFINITIONS } from '@/stores/registry';
import storedTexts from '../fixtures/calculations-v1.json';

/** One record of each kind, as the version 1 fixture opens today. */
export const SAMPLE_RECORDS = Object.fromEntries(
  Object.entries(storedTexts)
    .filter(([key]) => key.startsWith('calculation:'))
    .map(([, text]) => decodeEntry(text, STORE_DEFINITIONS.history).value)
    .map((record) => [record.kind, record]),
);

/** Returns the sample of `kind` with other inputs. Its outputs stay the sample's. */
export function createSampleRecord(kind, id, inputs = {}) {
  const sample = SAMPLE_RECORDS[kind];
  const createdAt = '2027-04-01T00:00:00.000Z';
  return { ...sample, id, createdAt, inputs: { ...sample.inputs, ...inputs } };
}
