import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, getHeadline, pressControl } from '@test/app/appDriver';
import { createStoredAdapters } from '@test/logbook/createStoredAdapters';
import { openTool, pressKeys, pressUndo } from '@test/logbook/logbookDriver';

const openCalculator = (adapters?) => openTool('Calculadora de horas', { adapters });

function getListedResults() {
  return screen
    .queryAllByLabelText(/^Reusar/)
    .map((row) => /\S+:\d\d/.exec(row.props.accessibilityLabel)[0]);
}

it('shows the running total and its decimal value before "="', async () => {
  await openCalculator();

  await pressKeys('950030+99945');

  expect(getHeadline()).toHaveTextContent('10500:15');
  expect(screen.getByText('10500.25 h')).toBeOnTheScreen();
  expect(getListedResults()).toEqual([]);
});

it('names the cause when the minutes exceed 59 and keeps the entry', async () => {
  await openCalculator();

  await pressKeys('130+175=');

  expect(screen.getByRole('alert')).toHaveTextContent(/de 00 a 59/);
  expect(screen.getByTestId('hour-expression')).toHaveTextContent('01:30 + 01:75');
});

it('stores an operation once when "=" is pressed twice', async () => {
  await openCalculator();

  await pressKeys('130+30==');

  expect(getListedResults()).toEqual(['02:00']);
});

it('reuses a stored result as the current term', async () => {
  await openCalculator(createStoredAdapters());
  await pressKeys('10000-');

  await pressControl(/^Reusar 91:52/);

  expect(getHeadline()).toHaveTextContent('08:08');
});

describe('a deleted operation', () => {
  beforeEach(async () => {
    await openCalculator(createStoredAdapters());
    await pressKeys('1+1=');
    fireEvent(screen.getByLabelText(/^Reusar −01:15/), 'accessibilityAction');
    await flushUpdates();
  });

  it('is removed from the list', () => {
    expect(getListedResults()).toEqual(['00:02', '91:52']);
  });

  it('is restored at its index on undo', async () => {
    await pressUndo();

    expect(getListedResults()).toEqual(['00:02', '−01:15', '91:52']);
  });
});

it.each([
  [true, []],
  [false, ['−01:15', '91:52']],
])('when "Limpar" is confirmed with %s lists %j', async (isConfirmed, expected) => {
  const { confirm } = await openCalculator(createStoredAdapters());
  confirm.mockResolvedValue(isConfirmed);

  await pressControl('Limpar');

  expect(getListedResults()).toEqual(expected);
});

it('drops the oldest operation beyond 200', async () => {
  const adapters = createStoredAdapters();
  const readOperations = () => JSON.parse(adapters.storage.entries.get('hourOperations')).value;
  const [operation] = readOperations();
  const value = Array.from({ length: 200 }, (_, index) => ({ ...operation, id: `id-${index}` }));
  adapters.storage.entries.set('hourOperations', JSON.stringify({ version: 1, value }));
  await openCalculator(adapters);

  await pressKeys('1+1=');

  expect(readOperations()).toEqual([
    expect.objectContaining({ resultMin: 2 }),
    ...value.slice(0, 199),
  ]);
});

it('does not list an operation whose write failed', async () => {
  const { storage } = await openCalculator();
  storage.shouldFail = (method) => method === 'setItem';

  await pressKeys('130+30=');

  expect(getListedResults()).toEqual([]);
});

it('stores the operation on a second "=" after a failed write', async () => {
  const { storage } = await openCalculator();
  storage.shouldFail = (method) => method === 'setItem';
  await pressKeys('130+30=');
  storage.shouldFail = () => false;

  await pressKeys('=');

  expect(getListedResults()).toEqual(['02:00']);
});
