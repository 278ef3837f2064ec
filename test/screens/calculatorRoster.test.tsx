import { screen, within } from '@testing-library/react-native';
import {
  getFigure,
  getHeadline,
  getResultCardQueries,
  launchApp,
  pressControl,
  typeInto,
} from '@test/app/appDriver';
import { fillCrewDuty, fillRbac117, saveAndReturnHome } from '@test/app/forms';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { AIRPORTS } from '@test/roster/generatorAirports';
import { storeRoster } from '@test/roster/storeRoster';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';

const APPENDIX_B = { applicableRegulation: 'B', hasAgreementAbove12Hours: true } as const;

/** 02:00 to 09:30 in Brasília on 10 March. */
const STANDBY: RosterEntry = {
  kind: 'standby',
  id: 'standby',
  startUtc: '2027-03-10T05:00:00.000Z',
  endUtc: '2027-03-10T12:30:00.000Z',
};

/** Ends at 23:00 in Brasília on 9 March. */
const EVENING_DUTY: RosterEntry = {
  kind: 'duty',
  id: 'evening',
  reportUtc: '2027-03-09T18:00:00.000Z',
  crewType: 'single',
  activities: [],
  summary: {
    timeZone: 'America/Sao_Paulo',
    isInternational: false,
    cutoffUtc: '2027-03-10T01:30:00.000Z',
  },
};

async function launchWith(entries: RosterEntry[], settings: Partial<AppSettings> = APPENDIX_B) {
  const adapters = createFakeAdapters();
  await storeRoster(adapters.storage, entries);
  return launchApp({ adapters, settings });
}

function getFindingQueries() {
  return within(screen.getByTestId('finding-list'));
}

describe('a look-up', () => {
  it('counts a stored standby in its cut-off', async () => {
    await launchWith([STANDBY]);
    await fillRbac117('1100');

    expect(getHeadline()).toHaveTextContent('19:00');
    expect(getFigure('Após o sobreaviso ou atraso')).toHaveTextContent(/8:30$/);
  });

  it('starts with a stored reserve that covers the report', async () => {
    const startUtc = '2027-03-10T09:00:00.000Z';
    const reserve = {
      kind: 'reserve',
      startUtc,
      endUtc: '2027-03-10T15:00:00.000Z',
      airport: AIRPORTS.GRU,
    };
    await launchWith([
      {
        kind: 'duty',
        id: 'reserve',
        reportUtc: startUtc,
        crewType: 'single',
        activities: [reserve],
      },
    ]);
    await fillRbac117('1100');

    // Table B.1 gives 11 h from 06:00.
    expect(getHeadline()).toHaveTextContent('16:30');
    expect(screen.queryByTestId('finding-list')).toBeNull();
  });

  it.each([
    ['delay', { originalReportUtc: '2027-03-10T09:00:00.000Z' }, {}, '20:30'],
    ['standby', {}, { standbyMin: 450 }, '19:00'],
  ])(
    'keeps the %s of a stored duty with the same report',
    async (_, fields, summaryFields, expectedCutoff) => {
      const summary = { timeZone: 'America/Sao_Paulo', isInternational: false, ...summaryFields };
      await launchWith([
        { ...EVENING_DUTY, reportUtc: '2027-03-10T14:00:00.000Z', summary, ...fields },
      ]);
      await fillRbac117('1100');

      expect(getHeadline()).toHaveTextContent(expectedCutoff);
    },
  );

  it('says on the card when the report falls inside a rest', async () => {
    await launchWith([EVENING_DUTY]);
    await fillRbac117('0800');

    expect(getResultCardQueries().getByText(/Apresente-se a partir de 11:00/)).toBeVisible();
  });

  it('has no finding from the end of that rest on', async () => {
    await launchWith([EVENING_DUTY]);
    await fillRbac117('1100');

    expect(screen.queryByTestId('finding-list')).toBeNull();
  });

  it('gives no cut-off while the roster cannot be read', async () => {
    const adapters = createFakeAdapters();
    await storeRoster(adapters.storage, [STANDBY]);
    adapters.storage.shouldFail = (_, key) => key?.includes('2027-03') ?? false;
    await launchApp({ adapters, settings: APPENDIX_B });
    await fillRbac117('1100');

    expect(getHeadline()).toHaveTextContent('--:--');
    expect(screen.getByLabelText('Tentar de novo')).toBeVisible();
  });
});

describe('the optional inputs of an 11:00 report', () => {
  beforeEach(async () => {
    await launchWith([]);
    await fillRbac117('1100');
    await pressControl('Mais opções');
  });

  it.each([
    // B117.19: 16 h less the standby.
    ['a standby', { 'Sobreaviso desde': '0200', 'Acionado às': '0930' }, '19:00'],
    ['a standby without its end', { 'Sobreaviso desde': '0200' }, '17:30'],
    // Table B.1 gives 11 h from 06:00.
    ['a reserve', { 'Reserva desde': '0600' }, '16:30'],
    // B117.15: the duty starts at 10:00, with the 11 h of the original report.
    ['a delay', { 'Apresentação original': '0600' }, '20:30'],
  ])('count %s', async (_, times, expectedCutoff) => {
    for (const [label, text] of Object.entries(times)) await typeInto(label, text);

    expect(getHeadline()).toHaveTextContent(expectedCutoff);
  });

  it("give a training flight Appendix A's limit", async () => {
    await pressControl('Voo de instrução');

    expect(screen.getByText('10 mar · Apêndice A')).toBeVisible();
  });

  it('withhold the result while a standby lacks its start', async () => {
    await typeInto('Acionado às', '0930');

    expect(screen.getByText('Informe o início do sobreaviso.')).toBeVisible();
  });

  it('are named in the header of their section', async () => {
    await typeInto('Reserva desde', '0600');

    expect(screen.getByText('Em uso: reserva')).toBeVisible();
  });

  it('are in the record', async () => {
    await typeInto('Sobreaviso desde', '2300');
    await saveAndReturnHome();
    await pressControl('Histórico');
    await pressControl(/^RBAC 117 · Apêndice B, /);

    expect(getFigure('Sobreaviso desde')).toHaveTextContent(/9 mar, 23:00 Brasília$/);
  });
});

describe('a performed duty of 11:45 after 6:15 of rest', () => {
  it('shows its findings before and after it is saved, and no overlap with itself', async () => {
    await launchWith([EVENING_DUTY]);
    await fillCrewDuty('0515', '1630');
    await pressControl('Salvar');

    expect(getResultCardQueries().getByText('2 fora do limite')).toBeVisible();
    expect(getFindingQueries().getByText(/Apresente-se a partir de 11:00/)).toBeVisible();
  });

  it('shows its findings once saved, without a regulation', async () => {
    await launchWith([EVENING_DUTY], {});
    await fillCrewDuty('0515', '1630');
    await pressControl('Salvar');

    expect(getFindingQueries().getByText(/Apresente-se a partir de 11:00/)).toBeVisible();
    expect(screen.getByText(/Escolha o seu regulamento/)).toBeVisible();
  });
});
