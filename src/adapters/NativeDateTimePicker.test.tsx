import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MD3DarkTheme, PaperProvider } from 'react-native-paper';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { datePickerModule, timePickerModule } from '@test/native/androidPickerModules';
import { AppContext } from '@/hooks/appContext';
import { createStores } from '@/stores/createStores';
import { NativeDateTimePicker } from './NativeDateTimePicker';

/** 2018-11-04. São Paulo's clocks skipped from 00:00 to 01:00 on that day. */
const EPOCH_DAY = 17_839;

/** What the user sees and does, on each platform's picker. Selections are wall-clock ISO text. */
const DRIVERS = {
  android: {
    getModule: () => (datePickerModule.dialog ? datePickerModule : timePickerModule),
    getSelection() {
      return this.getModule().dialog.selection.toISOString().slice(0, 16);
    },
    select(wallClock) {
      this.getModule().dialog.selection = new Date(`${wallClock}Z`);
    },
    pressOk() {
      return act(async () => this.getModule().pressOk());
    },
    pressCancel() {
      return act(async () => this.getModule().pressCancel());
    },
  },
  ios: {
    getView: () => screen.getByLabelText('Apresentação'),
    getSelection() {
      return new Date(this.getView().props.date).toISOString().slice(0, 16);
    },
    select(wallClock) {
      const nativeEvent = { timestamp: Date.parse(`${wallClock}Z`), utcOffset: 0 };
      fireEvent(this.getView(), 'change', { nativeEvent });
    },
    pressOk: async () => fireEvent.press(screen.getByText('OK')),
    pressCancel: async () => fireEvent.press(screen.getByText('Cancelar')),
  },
};
const driver = DRIVERS[Platform.OS];

function createProps(overrides = {}) {
  const value = { epochDay: EPOCH_DAY, minuteOfDay: 30 };
  return {
    mode: 'time',
    title: 'Apresentação',
    value,
    onPick: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
}

async function renderPicker(overrides = {}) {
  const props = createProps(overrides);
  const adapters = createFakeAdapters();
  const context = { adapters, stores: createStores(adapters) };
  const wrapper = ({ children }) => (
    <AppContext value={context}>
      <PaperProvider theme={MD3DarkTheme}>{children}</PaperProvider>
    </AppContext>
  );
  render(<NativeDateTimePicker {...props} />, { wrapper });
  await act(async () => undefined);
  return props;
}

beforeEach(() => {
  jest.useFakeTimers();
  timePickerModule.hasActivity = true;
});

it('opens on value, even a time that daylight saving skips in Brazil', async () => {
  await renderPicker();

  expect(driver.getSelection()).toBe('2018-11-04T00:30');
});

it.each([
  ['time', '2018-11-04T23:59', { epochDay: EPOCH_DAY, minuteOfDay: 1439 }],
  ['time', '2018-11-04T00:00', { epochDay: EPOCH_DAY, minuteOfDay: 0 }],
  ['date', '2018-11-03T00:30', { epochDay: EPOCH_DAY - 1, minuteOfDay: 30 }],
])('reports the %s selection %s once, on OK', async (mode, wallClock, expected) => {
  const { onPick, onDismiss } = await renderPicker({ mode });

  driver.select(wallClock);
  await driver.pressOk();

  expect(onPick.mock.calls).toEqual([[expected]]);
  expect(onDismiss).not.toHaveBeenCalled();
});

it('discards the selection on cancel', async () => {
  const { onPick, onDismiss } = await renderPicker();

  driver.select('2018-11-04T06:00');
  await driver.pressCancel();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});

it('keeps the selection and calls the latest onPick after the parent re-renders', async () => {
  await renderPicker();
  driver.select('2018-11-04T06:00');
  const nextProps = createProps({ value: { epochDay: EPOCH_DAY, minuteOfDay: 31 } });

  screen.rerender(<NativeDateTimePicker {...nextProps} />);
  await driver.pressOk();

  expect(nextProps.onPick).toHaveBeenCalledWith({ epochDay: EPOCH_DAY, minuteOfDay: 360 });
});

if (Platform.OS === 'android') {
  it('requests a 24-hour dialog with Portuguese buttons', async () => {
    await renderPicker();

    expect(timePickerModule.dialog.options).toMatchObject({
      is24Hour: true,
      dialogButtons: { positive: { label: 'OK' }, negative: { label: 'Cancelar' } },
    });
  });

  it('closes the dialog on unmount without calling onDismiss', async () => {
    const { onDismiss } = await renderPicker();

    await screen.unmountAsync();

    expect(timePickerModule.dialog).toBeNull();
    expect(onDismiss).not.toHaveBeenCalled();
  });

  it('calls onDismiss when the dialog cannot open', async () => {
    timePickerModule.hasActivity = false;

    const { onDismiss } = await renderPicker();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
} else {
  it("requests a pt-BR picker in UTC and in the app's theme", async () => {
    await renderPicker();

    expect(driver.getView().props).toMatchObject({
      locale: 'pt-BR',
      timeZoneName: 'UTC',
      themeVariant: 'dark',
    });
  });
}
