import { getHeadline, launchApp, pressControl, typeInto } from '@test/app/appDriver';

it('adds the post-flight time', async () => {
  await launchApp();
  await pressControl('Jornada realizada');
  await typeInto('Apresentação', '0800');
  await typeInto('Último corte', '1810');
  expect(getHeadline()).toHaveTextContent('10:40');
});
