import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/createFakeAdapters';
import { App } from '@/App';
import type { AppSettings } from '@/models/settings';
import { createStores } from '@/stores/createStores';

/** The tab navigator and a list's first batch each update on a timer shorter than this. */
const SETTLE_DELAY_MS = 80;

// A timer fires only when flushUpdates or a findBy query advances it, and so always inside act().
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
});

interface LaunchOptions {
  adapters?: FakeAdapters;
  /** Stored before the launch, over the defaults. */
  settings?: Partial<AppSettings>;
}

/** Renders the whole app and waits for Home. */
export async function launchApp({ adapters = createFakeAdapters(), settings }: LaunchOptions = {}) {
  if (settings) {
    await createStores(adapters)
      .settings.getState()
      .update((stored) => ({ ...stored, ...settings }));
  }
  render(<App adapters={adapters} />);
  await screen.findByRole('heading', { name: 'Calço' });
  await flushUpdates();
  return adapters;
}

/** Discards everything in memory, and launches again on the same storage. */
export async function restartApp(adapters: FakeAdapters) {
  screen.unmount();
  await launchApp({ adapters });
}

/** Advances the fake timers by `delayMs`, and lets pending storage calls settle and render. */
export async function flushUpdates(delayMs = SETTLE_DELAY_MS) {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
}

/** Presses the control with this accessibility label. */
export async function pressControl(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await flushUpdates();
}

/** Presses a control that is named by its text, such as a snackbar's action. */
export async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
  await flushUpdates();
}

/** Presses the keyboard's return key in a field. */
export async function submitField(label: string) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushUpdates();
}

/** Opens the zone picker from the control labelled `controlLabel`, and picks a listed zone. */
export async function selectZone(controlLabel: string | RegExp, zoneLabel: string) {
  await pressControl(controlLabel);
  fireEvent.changeText(screen.getByLabelText('Cidade, estado ou aeródromo'), zoneLabel);
  const [listedZone] = await screen.findAllByLabelText(new RegExp(`^${zoneLabel}: UTC`));
  fireEvent.press(listedZone);
  await flushUpdates();
}

/** Replaces a field's text key by key, as on a phone, where each key appends to the masked text. */
export async function typeInto(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, '');
  for (const key of text) fireEvent.changeText(input, input.props.value + key);
  fireEvent(input, 'blur');
  await flushUpdates();
}

export function getHeadline() {
  return screen.getByTestId('result-headline');
}

export function getResultCardQueries() {
  return within(screen.getByTestId('result-card'));
}

/** A secondary figure on the result card. Its text is the label followed by the value. */
export function getStat(label: string) {
  return screen.getByTestId(`stat-${label}`);
}

/** A line of "Como foi calculado" or the like. Its text is the label followed by the value. */
export function getFigure(label: string) {
  return screen.getByTestId(`figure-${label}`);
}
