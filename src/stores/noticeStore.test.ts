import { createNoticeStore } from './noticeStore';

let store;
let events;

function offerUndo(name, message = 'Excluído', restore = async () => true) {
  const recordRestore = () => events.push(`restore ${name}`) && restore();
  store.getState().offerUndo(message, recordRestore, () => events.push(`expire ${name}`));
}

function hideSnackbar() {
  store.getState().dismissNotice(store.getState().notice);
}

/** Paper calls the action, then dismisses the notice. */
async function pressAction() {
  const { notice, dismissNotice } = store.getState();
  const action = notice.action.onPress();
  dismissNotice(notice);
  await action;
}

beforeEach(() => {
  store = createNoticeStore();
  events = [];
});

it('reverts two changes in a row with one press, newest first', async () => {
  offerUndo('a');
  offerUndo('b');
  await pressAction();

  expect(events).toEqual(['restore b', 'restore a']);
});

it.each([
  ['Excluído', 'Excluído (2)'],
  ['Removido', 'Removido e mais 1 alteração'],
])('counts the changes after "Excluído" and "%s"', (message, expectedMessage) => {
  offerUndo('a');
  offerUndo('b', message);

  expect(store.getState().notice.message).toBe(expectedMessage);
});

it('lets a change expire when the snackbar hides', async () => {
  offerUndo('a');
  hideSnackbar();
  offerUndo('b');
  await pressAction();

  expect(events).toEqual(['expire a', 'restore b']);
});

it('offers the undo again after a message that interrupted it', async () => {
  offerUndo('a');
  store.getState().showNotice({ message: 'Não foi possível salvar.' });
  hideSnackbar();
  await pressAction();

  expect(events).toEqual(['restore a']);
});

it('retries only the changes that were not reverted', async () => {
  offerUndo('a', 'Excluído', jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true));
  offerUndo('b');
  await pressAction();
  await pressAction();

  expect(events).toEqual(['restore b', 'restore a', 'restore a']);
});

describe('suspendNotice', () => {
  it('dismisses a plain message', () => {
    store.getState().showNotice({ message: 'Salvo' });

    store.getState().suspendNotice();

    expect(store.getState().notice).toBeNull();
  });

  it('hides an undo without expiring it', () => {
    offerUndo('a');

    store.getState().suspendNotice();

    expect([store.getState(), events]).toMatchObject([
      { isSuspended: true, notice: { message: 'Excluído' } },
      [],
    ]);
  });

  it('does not hide a later notice', () => {
    store.getState().suspendNotice();

    store.getState().showNotice({ message: 'Falhou' });

    expect(store.getState().isSuspended).toBe(false);
  });
});
