import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushUpdates, launchApp, pressControl, typeInto } from '@test/app/appDriver';
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/createFakeAdapters';

/** The fixed-lines extractor's A4 page fills this container, less an 8 dp margin. */
const CONTAINER_SIZE = { width: 595 + 16, height: 842 + 16 };

/** From the Library, imports a file whose text is the fixed-lines extractor's `FIXED_LINES`. */
export async function importPdf(adapters: FakeAdapters, fileName: string) {
  adapters.documentPicker.queuePdf(fileName);
  await pressControl('Importar PDF');
}

export const FLOW_ITEM_HEIGHT = 100;

/** Gives the page or the text a size, as the first native layout pass would. */
export async function layOutReader() {
  const area = await screen.findByTestId(/^reader-(page|text)$/);
  fireEvent(area, 'layout', { nativeEvent: { layout: CONTAINER_SIZE } });
  await flushUpdates();
  for (const item of screen.queryAllByTestId('flow-item')) {
    fireEvent(item, 'layout', { nativeEvent: { layout: { height: FLOW_ITEM_HEIGHT } } });
  }
  await flushUpdates();
}

export async function chooseMode(label: 'Texto' | 'Página') {
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${label}`) }));
  await layOutReader();
}

export async function searchDocument(query: string) {
  await pressControl('Buscar');
  await typeInto('Buscar no documento', query);
}

export async function tapParagraph(text: string | RegExp) {
  fireEvent.press(screen.getByText(text));
  await flushUpdates();
}

/** The page that the mode switch names. */
export function getShownPage() {
  return Number(
    screen.getByRole('radio', { name: /^Página/ }).props.accessibilityLabel.split(' ')[1],
  );
}

/** From the Library, opens the document with this title. */
export async function openDocument(title: string) {
  await pressControl(new RegExp(`^${title}\\. `));
  await layOutReader();
}

/** Taps a line of a page of the fixed-lines extractor. */
export async function tapLine(lineIndex: number) {
  const point = { x: 100, y: 8 + 842 * ((lineIndex + 1) / 10 + 0.005) };
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state }));
  act(() => fireGestureHandler(getByGestureTestId('page-tap'), events));
  await flushUpdates();
}

/** Launches the app, imports "MGO" and opens it in page mode. */
export async function openImportedDocument(adapters: FakeAdapters = createFakeAdapters()) {
  await launchApp({ adapters });
  await pressControl('Biblioteca');
  await importPdf(adapters, 'MGO.pdf');
  await openDocument('MGO');
  return adapters;
}

export const getPageView = () => screen.getByTestId('pdf-page');

export async function openLibrary(adapters = createFakeAdapters()) {
  await launchApp({ adapters });
  await pressControl('Biblioteca');
  return adapters;
}

/** The paragraphs and tables that the margin marks as the cited passage. */
export const listMarkedItems = () =>
  screen.getAllByTestId('flow-item').filter((item) => within(item).queryByTestId('passage-bar'));
