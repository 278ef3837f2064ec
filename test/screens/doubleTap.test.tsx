import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, getHeadline, launchApp, pressControl } from '@test/app/appDriver';
import { fillAirTaxi } from '@test/app/forms';
import { DOUBLE_TAP_TIMEOUT_MS, lastTapStore } from '@/components/primitives/guardPress';

function tapControl(label: string, pageY = 400) {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX: 200, pageY } });
}

beforeEach(() => lastTapStore.setState({ lastTap: null }));

describe('on a calculator', () => {
  beforeEach(async () => {
    await launchApp();
    await fillAirTaxi('0600');
  });

  it('ignores a second tap that lands on another control', async () => {
    tapControl('Simples');
    tapControl('Revezamento', 410);
    await flushUpdates();

    expect(getHeadline()).toHaveTextContent('16:30');
  });

  it('accepts a quick tap at another position', async () => {
    tapControl('Simples');
    tapControl('Composta', 460);
    await flushUpdates();

    expect(screen.getByLabelText('Composta')).toBeChecked();
  });

  it('accepts a tap at the same position after the timeout', async () => {
    tapControl('Simples');
    await flushUpdates(DOUBLE_TAP_TIMEOUT_MS + 50);
    tapControl('Composta');
    await flushUpdates();

    expect(screen.getByLabelText('Composta')).toBeChecked();
  });
});

it('counts every quick tap on a key', async () => {
  await launchApp();
  await pressControl('Calculadora de horas');

  for (const key of '111') tapControl(key);

  expect(screen.getAllByText(/1:11/)[0]).toBeVisible();
});
