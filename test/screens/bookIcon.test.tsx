import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, typeInto } from '@test/app/appDriver';
import { layOutReader, listMarkedItems } from '@test/documents/readerDriver';

it.each([
  ['B', ['Simples'], 'Tabela B.1'],
  ['B', ['Composta'], 'Tabela B.2'],
  ['B', ['Revezamento', 'Mais opções', 'Comissário'], 'Tabela B.3'],
  ['D', ['Composta'], 'Tabela D.3'],
])('under Appendix %s with %j, opens %s', async (appendix, choices, expected) => {
  await launchApp();
  await pressControl('RBAC 117 Jornada máx.');
  await pressControl(`Apêndice ${appendix}`);
  await typeInto('Apresentação', '0800');
  for (const choice of choices) await pressControl(choice);

  await pressControl('Ler a regra');
  await layOutReader();

  expect(listMarkedItems()[0]).toHaveTextContent(expected, { exact: false });
  expect(screen.getAllByTestId('flow-table')).not.toHaveLength(0);
});
