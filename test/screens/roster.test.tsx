import { screen } from '@testing-library/react-native';
import { getHeadline, getStat, pressControl, pressText } from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createSummary } from '@test/roster/entryBuilders';
import { matchDay, openRoster } from '@test/rosterForm/rosterDriver';
import { createMarchDuty, EARLY_DUTY, LONG_DUTY, SAMPLE_MONTH } from '@test/rosterForm/sampleMonth';

describe('the month', () => {
  it('shows the totals, the count of findings and a short rest', async () => {
    await openRoster([LONG_DUTY, EARLY_DUTY]);

    expect(getStat('Voo em 28 dias')).toHaveTextContent(/10:15de 90/);
    expect(screen.getByText('1 fora do limite')).toBeVisible();
    expect(screen.getByText('Repouso de 12:40; o mínimo é 13:10')).toBeVisible();
    expect(screen.getByLabelText(matchDay(11, 'Voo, GRU, Fora do limite'))).toBeVisible();
  });

  it.each([
    ['2027-03-06', 'Com folga em sábado e domingo'],
    ['2027-03-02', 'Sem folga em sábado e domingo'],
  ])('says whether two days off from %s cover a weekend', async (date, expectedText) => {
    const startUtc = `${date}T03:00:00.000Z`;
    const endUtc = new Date(Date.parse(startUtc) + 48 * 3_600_000).toISOString();

    await openRoster([{ kind: 'dayOff', id: 'daysOff', startUtc, endUtc }]);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('unfolds the rows before today', async () => {
    await openRoster(SAMPLE_MONTH);

    await pressControl('7 programações anteriores');

    expect(screen.getByText('GRU · SSA · GRU')).toBeVisible();
  });

  it('jumps to a month of another year', async () => {
    await openRoster([createMarchDuty(-364, '08:00', 'GRU 09:00 SDU 10:00')]);

    await pressControl(/Escolher outro mês/);
    await pressControl('Ano anterior');
    await pressControl('Março de 2026');

    expect(await screen.findByText('GRU · SDU')).toBeVisible();
  });

  it('keeps its month across a visit to another tab', async () => {
    await openRoster([]);
    await pressControl('Próximo mês');

    await pressControl('Cálculos');
    await pressControl('Escala');

    expect(screen.getByLabelText(/^Abril de 2027/)).toBeVisible();
  });

  it('shows its times on the chosen clock', async () => {
    await openRoster([LONG_DUTY]);

    await pressControl('Horários em: Hora local');
    await pressControl('UTC');

    expect(screen.getByText('12:00 a 00:35 +1 · 3 etapas')).toBeVisible();
  });

  it('leads to the profile while the regulation is unknown', async () => {
    await openRoster([LONG_DUTY], { applicableRegulation: null });

    await pressControl('Completar o perfil');

    expect(screen.getByRole('heading', { name: /perfil/i })).toBeVisible();
  });

  it.each([
    [['Totais'], /Totais/],
    [['Diário'], /Diário/],
    [['Importar escala'], /^Importar/],
    [['Mais opções', 'Exportar CSV'], /^Exportar/],
    [['Digitar'], /Adicionar à escala/],
  ])('leads from %j to its screen', async (labels, expectedHeading) => {
    await openRoster([]);

    for (const label of labels) await pressControl(label);

    expect(screen.getAllByRole('heading', { name: expectedHeading })[0]).toBeVisible();
  });

  it('lists what it could read, with no figure or finding, while an earlier month is unread', async () => {
    const adapters = createFakeAdapters();
    adapters.storage.shouldFail = (method, key) =>
      method.startsWith('getItem') && Boolean(key?.startsWith('roster:2027-01'));

    await openRoster(
      [createMarchDuty(-45, '08:00', 'GRU 09:00 SDU 10:00'), LONG_DUTY, EARLY_DUTY],
      {},
      adapters,
    );

    expect(screen.getByText(/1 registro não pôde ser lido/)).toBeVisible();
    expect(screen.getByText('GRU · CNF · GRU')).toBeVisible();
    expect(screen.queryByText(/de 90|de 13:00|fora do limite|Sem alertas/)).toBeNull();
  });
});

describe("an entry's screen", () => {
  it('warns that its figures use an off-block that has passed', async () => {
    await openRoster([createMarchDuty(10, '15:00', 'GRU 16:00 SDU 17:00')]);

    await pressControl(matchDay(10));

    expect(screen.getByText(/^Falta registrar a saída/)).toBeVisible();
  });

  it('shows the cut-off, the margin and the fix of the rest that follows', async () => {
    await openRoster([LONG_DUTY, EARLY_DUTY]);

    await pressControl(matchDay(10));

    expect(getHeadline()).toHaveTextContent('21:30');
    expect(screen.getByText('margem 0:25')).toBeVisible();
    expect(screen.getByTestId('finding-list')).toHaveTextContent(
      /^\W*Repouso seguinte.*a partir de 10:45/,
    );
  });

  it('opens the article of a passed check', async () => {
    await openRoster([LONG_DUTY]);
    await pressControl(matchDay(10));

    await pressControl(/verificações dentro do limite/);
    await pressControl(/B117\.25/);

    expect(screen.queryByTestId('finding-list')).toBeNull();
    expect(await screen.findByRole('heading', { name: /RBAC 117|Guia/ })).toBeVisible();
  });

  it('raises the cut-off from 12 h once the collective agreement is confirmed', async () => {
    await openRoster([LONG_DUTY], { hasAgreementAbove12Hours: null });
    await pressControl(matchDay(10));

    await pressControl('Há acordo');

    expect(getHeadline()).toHaveTextContent('21:30');
  });

  it('shows the times of a duty known only by its report and cut-off', async () => {
    await openRoster([
      { ...LONG_DUTY, activities: [], summary: createSummary('2027-03-10T21:00') },
    ]);

    await pressControl(matchDay(10));

    expect(screen.getByLabelText('Até o corte, 09:00 a 18:00, 9:00')).toBeVisible();
  });

  it('copies the summary', async () => {
    const { clipboard } = await openRoster([LONG_DUTY]);
    await pressControl(matchDay(10));

    await pressControl('Copiar resumo');

    expect(clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining('21:05'));
  });

  it('deletes the entry, and the finding that it caused', async () => {
    await openRoster([LONG_DUTY, EARLY_DUTY]);
    await pressControl(matchDay(10));

    await pressControl('Excluir');

    expect(screen.getByLabelText(matchDay(10, 'sem programação'))).toBeVisible();
    expect(screen.getByText('Sem alertas')).toBeVisible();
  });

  it('restores a deleted entry with Desfazer', async () => {
    await openRoster([LONG_DUTY]);
    await pressControl(matchDay(10));
    await pressControl('Excluir');

    await pressText('Desfazer');

    expect(await screen.findByText('GRU · BSB · REC · GRU')).toBeVisible();
  });

  it('stays open when the deletion fails', async () => {
    const { storage } = await openRoster([LONG_DUTY]);
    await pressControl(matchDay(10));
    storage.shouldFail = (method) => method === 'setItem';

    await pressControl('Excluir');

    expect(await screen.findByText(/Não foi possível/)).toBeOnTheScreen();
    expect(getHeadline()).toHaveTextContent('21:30');
  });
});
