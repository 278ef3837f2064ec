import { Alert } from 'react-native';
import { confirmWithAlert } from './confirmWithAlert';

const request = { title: 'Limpar?', message: 'Tudo será apagado.', confirmLabel: 'Limpar' };

function openAlert(overrides = {}) {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const answer = confirmWithAlert({ ...request, ...overrides });
  const [title, message, buttons, options] = alert.mock.lastCall;
  return { answer, title, message, buttons, options };
}

it('shows the request with the confirming button last', () => {
  expect(openAlert()).toMatchObject({
    title: 'Limpar?',
    message: 'Tudo será apagado.',
    buttons: [
      { text: 'Cancelar', style: 'cancel' },
      { text: 'Limpar', style: 'default' },
    ],
  });
});

it('marks the confirming button of a destructive request', () => {
  expect(openAlert({ isDestructive: true }).buttons[1].style).toBe('destructive');
});

it.each([
  ['Limpar', true],
  ['Cancelar', false],
])('resolves a press on "%s" to %s', async (label, expected) => {
  const { answer, buttons } = openAlert();

  buttons.find(({ text }) => text === label).onPress();

  expect(await answer).toBe(expected);
});

it("resolves to false when Android's back button dismisses the alert", async () => {
  const { answer, options } = openAlert();

  options.onDismiss();

  expect(options.cancelable).toBe(true);
  expect(await answer).toBe(false);
});
