import { readdirSync, readFileSync } from 'node:fs';
import storedTexts from '@test/fixtures/calculations-v1.json';
import { SAMPLE_RECORDS } from '@test/storage/sampleRecords';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { decodeEntry, encodeEntry } from '@/services/storedEntries';
import { INDEX_KEY, SHARD_KEY_PREFIX } from './definitions/roster';
import { STORE_DEFINITIONS } from './registry';

const { history, settings } = STORE_DEFINITIONS;

const readStoredValue = (text) => JSON.parse(text).value;

it('gives each store keys that no other store reads', () => {
  const definitions = Object.values(STORE_DEFINITIONS);
  const prefixes = [SHARD_KEY_PREFIX, ...definitions.flatMap(({ keyPrefix }) => keyPrefix ?? [])];
  const names = [INDEX_KEY, ...prefixes, ...definitions.flatMap(({ key }) => key ?? [])];
  const countReaders = (name) =>
    names.filter((other) => other === name || (prefixes.includes(other) && name.startsWith(other)))
      .length;

  expect(names.filter((name) => countReaders(name) > 1)).toEqual([]);
});

it('has a migration from every earlier version of each store', () => {
  const incompleteStores = Object.entries(STORE_DEFINITIONS).filter(
    ([, { version, migrations = {} }]) => Object.keys(migrations).length !== version - 1,
  );

  expect(incompleteStores).toEqual([]);
});

it('keeps the frozen schemas free of live ones', () => {
  const directory = 'src/models/version1';
  const schemaImports = readdirSync(directory).flatMap(
    (name) =>
      readFileSync(`${directory}/${name}`, 'utf8').match(/^import \{[^}]*\} from '.*'/gm) ?? [],
  );

  expect(schemaImports.length).toBeGreaterThan(0);
  expect(schemaImports.filter((line) => !/from '(zod|\.\/\w+)'$/.test(line))).toEqual([]);
});

describe('data of version 1', () => {
  it('keeps every setting, and its confirmed base zone', () => {
    const value = { ...readStoredValue(storedTexts.settings), baseTimeZone: 'America/Manaus' };

    expect(decodeEntry(JSON.stringify({ version: 1, value }), settings).value).toEqual({
      ...DEFAULT_SETTINGS,
      ...value,
      isBaseTimeZoneConfirmed: true,
    });
  });

  it.each(Object.keys(SAMPLE_RECORDS))('keeps the figures of a "%s" record', (kind) => {
    const record = SAMPLE_RECORDS[kind];
    const { outputs } = readStoredValue(storedTexts[`calculation:${record.id}`]);

    expect(decodeEntry(encodeEntry(record, history), history).value.outputs).toEqual(outputs);
  });
});

describe('a stored record', () => {
  function encodeRecord(kind, changes) {
    const record = { ...SAMPLE_RECORDS[kind], settings: { ...DEFAULT_SETTINGS, ...changes } };
    return encodeEntry(history.schema.parse(record), history);
  }

  it('holds no setting that decided none of its figures', () => {
    const text = encodeRecord('flight', { priorHours: { '2026-12': { flightMin: 60 } } });

    expect(readStoredValue(text).settings).toEqual({
      baseTimeZone: 'America/Sao_Paulo',
      decimalPlaces: 2,
    });
  });

  it('keeps the operator values that it was calculated with', () => {
    const changes = { ruleProfile: 'operator', nightStart: '20:00' };

    expect(decodeEntry(encodeRecord('split', changes), history).value.settings).toMatchObject(
      changes,
    );
  });

  it('opens without a setting that is required today', () => {
    const text = JSON.stringify({ version: 2, value: { ...SAMPLE_RECORDS.taxi, settings: {} } });

    expect(decodeEntry(text, history).status).toBe('loaded');
  });
});
