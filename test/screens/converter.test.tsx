import { fireEvent, screen } from '@testing-library/react-native';
import { getHeadline, pressControl, typeInto } from '@test/app/appDriver';
import { openTool } from '@test/logbook/logbookDriver';

const DURATION = 'Horas e minutos';
const DECIMAL = 'Horas decimais';

beforeEach(() => openTool(/^Conversor/));

it.each([
  [DURATION, '145', DECIMAL, '1.75'],
  [DURATION, '1h45', DECIMAL, '1.75'],
  [DURATION, '45', DECIMAL, '0.75'],
  [DURATION, '999959', DECIMAL, '9999.98'],
  [DURATION, '9999:59', DECIMAL, '9999.98'],
  [DURATION, '100:30', DECIMAL, '100.50'],
  [DECIMAL, '68,88', DURATION, '68:53'],
])('converts %s %j into %s %j', async (source, text, target, expected) => {
  await typeInto(source, text);

  expect(screen.getByLabelText(target)).toHaveDisplayValue(expected);
  expect(getHeadline()).toHaveTextContent(expected);
});

it.each([',', ',0', ',01', '1.', '1.500'])(
  'leaves %j in the decimal field as it is typed',
  (text) => {
    fireEvent.changeText(screen.getByLabelText(DECIMAL), text);

    expect(screen.getByLabelText(DECIMAL)).toHaveDisplayValue(text);
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

it.each([
  [DURATION, '10000:00', DECIMAL, /até 9999:59/],
  [DECIMAL, '1,2,3', DURATION, /0 a 9999.99/],
  [DECIMAL, '10000', DURATION, /0 a 9999.99/],
])('rejects %s %j and empties %s', async (source, text, target, message) => {
  await typeInto(source, '100');

  fireEvent.changeText(screen.getByLabelText(source), text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText(target)).toHaveDisplayValue('');
});

it('shows no error at 1:73, on the way to 17:30', () => {
  fireEvent(screen.getByLabelText(DURATION), 'focus');

  fireEvent.changeText(screen.getByLabelText(DURATION), '173');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('rejects minutes above 59 once the field is left', async () => {
  await typeInto(DURATION, '1:75');

  expect(screen.getByRole('alert')).toHaveTextContent(/minutos de 00 a 59/);
});

it('converts by the table with one decimal place and highlights the row', async () => {
  await typeInto(DURATION, '147');

  await pressControl('1 casa');

  expect(screen.getByLabelText(DECIMAL)).toHaveDisplayValue('1.8');
  expect(screen.getByTestId('active-tenths-row')).toHaveTextContent(/46 a 51 min/);
  expect(screen.queryByText(/Com duas casas/)).toBeNull();
});

it('also shows two decimal places on a tie minute', async () => {
  await pressControl('1 casa');

  await typeInto(DURATION, '133');

  expect(screen.getByLabelText(DECIMAL)).toHaveDisplayValue('1.5');
  expect(screen.getByText(/Com duas casas: 1\.55/)).toBeOnTheScreen();
});
