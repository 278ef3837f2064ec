import { fireEvent, screen } from '@testing-library/react-native';
import {
  getFigure,
  getHeadline,
  getResultCardQueries,
  getStat,
  launchApp,
  pressControl,
  selectZone,
  typeInto,
} from '@test/app/appDriver';
import {
  fillAirTaxi,
  fillCrewDuty,
  fillRbac117,
  fillSplitDuty,
  saveAndReturnHome,
} from '@test/app/forms';
import type { AppSettings } from '@/models/settings';

const MARCH_8_EPOCH_DAY = Date.UTC(2027, 2, 8) / 86_400_000;

function launchUnder(applicableRegulation: AppSettings['applicableRegulation'], settings = {}) {
  return launchApp({ settings: { applicableRegulation, ...settings } });
}

function moveReportTo(zoneLabel: string) {
  return selectZone(/^Fuso de Apresentação/, zoneLabel);
}

describe('a split duty', () => {
  it('gains nothing from a short interruption at night under Appendix B', async () => {
    await launchUnder('B');
    await fillSplitDuty('2000', '2300', '0300');

    expect(getHeadline()).toHaveTextContent('04:30');
    expect(getResultCardQueries().getByText(/Na madrugada, esta interrupção/)).toBeVisible();
  });

  it("takes its limit from Appendix B's table", async () => {
    await launchUnder('B');
    await fillSplitDuty('0600', '0800', '1200');

    expect(getHeadline()).toHaveTextContent('17:30');
    expect(screen.getByText('10 mar · Apêndice B')).toBeVisible();
  });

  it('does not exist for an airline under Appendix A', async () => {
    await launchUnder('A');
    await fillSplitDuty('0600', '0800', '1200');

    expect(getHeadline()).toHaveTextContent('14:30');
    expect(getResultCardQueries().getByText(/não tem jornada interrompida/)).toBeVisible();
  });

  it("keeps the law's rest after a look-up under Appendix B", async () => {
    await launchApp();
    await pressControl('RBAC 117 Jornada máx.');
    await pressControl('Apêndice B');
    await pressControl('Voltar');
    await fillSplitDuty('0600', '1000', '1500', '1800');

    expect(getStat('Repouso mín.')).toHaveTextContent(/16:00$/);
  });

  it('gives its margin in clock time', async () => {
    await launchApp();
    await fillSplitDuty('0600', '1000', '1500', '1800');

    expect(screen.getByText('Margem de 0:52')).toBeVisible();
  });

  it('leaves pre-flight time between the interruption and the last departure', async () => {
    await launchApp();
    await fillSplitDuty('0600', '1000', '1500');
    await pressControl('Última saída');
    await typeInto('Duração da última etapa', '352');

    expect(screen.getByText('Esta etapa não cabe na jornada.')).toBeVisible();
  });
});

describe('a single crew at 08:00 under Appendix B', () => {
  beforeEach(async () => {
    await launchUnder('B');
    await fillRbac117('0800');
  });

  it('has 12 h until the agreement is answered, and is asked for it', () => {
    expect(getHeadline()).toHaveTextContent('19:30');
    expect(screen.getByText('Há acordo para passar de 12 h? Com ele: 20:30.')).toBeVisible();
  });

  it("has the table's limit with an agreement", async () => {
    await pressControl('Sim');

    expect(getHeadline()).toHaveTextContent('20:30');
  });

  it("keeps the table's figure on the card without one", async () => {
    await pressControl('Não');

    expect(getHeadline()).toHaveTextContent('19:30');
    expect(screen.getByText(/o limite é 12 h. Com ele: 20:30/)).toBeVisible();
  });
});

describe('a report in Lisboa under Appendix B', () => {
  beforeEach(async () => {
    await launchUnder('B');
    await fillRbac117('0800');
    await moveReportTo('Lisboa');
    await pressControl('Voo internacional');
  });

  /** 13:00 in Brasília on 8 March is 40 h before the report. */
  async function enterTrip() {
    await typeInto('Saída da base', '1300');
    await pressControl(/^Data de Saída da base/);
    fireEvent(screen.getByTestId('date-time-picker'), 'pick', {
      epochDay: MARCH_8_EPOCH_DAY,
      minuteOfDay: 0,
    });
    await typeInto('Duração do último repouso', '2800');
  }

  it('has no result until the trip is known', () => {
    expect(getHeadline()).toHaveTextContent('--:--');
    expect(screen.getByText('Informe a saída da base e o último repouso.')).toBeVisible();
  });

  it('is in the unknown state 40 h into the trip', async () => {
    await enterTrip();

    expect(getHeadline()).toHaveTextContent('15:15');
  });

  it('refuses a rest longer than the trip', async () => {
    await typeInto('Saída da base', '1300');
    await typeInto('Duração do último repouso', '2800');

    expect(screen.getByRole('alert')).toHaveTextContent(/O repouso é maior que a viagem/);
  });

  it('keeps the trip and the state in its record', async () => {
    await enterTrip();
    await saveAndReturnHome();
    await pressControl('Histórico');
    await pressControl(/^RBAC 117 · Apêndice B, /);

    expect(getFigure('Saída da base')).toHaveTextContent(/8 mar, 13:00 Brasília$/);
    expect(getFigure('Duração do último repouso')).toHaveTextContent(/28:00$/);
    expect(getFigure('Aclimatado')).toHaveTextContent(/Não$/);
  });

  it('asks again when "Aclimatado" is switched off after an answer', async () => {
    await selectZone('Informar o fuso de aclimatação', 'Lisboa');
    await pressControl('Aclimatado');

    expect(getHeadline()).toHaveTextContent('--:--');
    expect(screen.getByLabelText('Saída da base')).toBeVisible();
  });

  it('forgets the answer when the report moves back to the base', async () => {
    await selectZone('Informar o fuso de aclimatação', 'Lisboa');
    await moveReportTo('Brasília');
    await pressControl('Mais opções');

    expect(screen.getByLabelText('Aclimatado em: Brasília')).toBeVisible();
  });

  it('counts the zones to the destination in the rest of an unknown state', async () => {
    await typeInto('Apresentação', '2100');
    await pressControl('Composta');
    await pressControl('Classe 1');
    await enterTrip();
    await selectZone('Destino: Lisboa', 'Brasília');

    expect(getStat('Repouso mín.')).toHaveTextContent(/22:00$/);
  });
});

it('takes the night of post-flight time from the destination', async () => {
  await launchApp();
  await fillAirTaxi('0700');
  await pressControl('Composta');
  await pressControl('Voo internacional');
  await selectZone('Destino: Brasília', 'Lisboa');

  expect(getHeadline()).toHaveTextContent('22:52');
  expect(screen.getByText('Lisboa · 19:52 Brasília')).toBeVisible();
});

it('rests until a local night is complete after a long duty under Appendix E', async () => {
  await launchUnder('E');
  await fillCrewDuty('1800', '0600');
  await pressControl('Mais opções');
  await pressControl('Jornada longa');

  expect(getStat('Reapresentação')).toHaveTextContent(/06:00 \+2$/);
});

it('rests by the local WOCL late in a far trip under Appendix D', async () => {
  await launchUnder('D');
  await fillRbac117('1500');
  await moveReportTo('Lisboa');
  await pressControl(/^Viagem com 3 ou mais fusos/);

  expect(getStat('Repouso mín.')).toHaveTextContent(/15:00$/);
});

describe("the law's rest for zones", () => {
  beforeEach(async () => {
    await launchUnder('law');
  });

  it('is not due on the way out', async () => {
    await fillCrewDuty('0600', '1830');
    await selectZone('Fuso de Corte final: Brasília', 'Lisboa');

    expect(getStat('Repouso mín.')).toHaveTextContent(/12:00$/);
  });

  it('is due back at the base', async () => {
    await fillCrewDuty('0900', '1530');
    await selectZone('Fuso de Corte final: Brasília', 'Brasília');
    await moveReportTo('Lisboa');

    expect(getStat('Repouso mín.')).toHaveTextContent(/18:00$/);
  });
});
