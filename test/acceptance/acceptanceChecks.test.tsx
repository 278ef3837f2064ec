import { screen } from '@testing-library/react-native';
import {
  getFigure,
  getHeadline,
  launchApp,
  pressControl,
  submitField,
  typeInto,
  withinResultCard,
} from '@test/app/appDriver';
import { fillAirTaxi, fillCrewDuty, fillSplitDuty, saveAndReturnHome } from '@test/app/forms';

describe('acceptance checks', () => {
  it('check 1: Crew Duty from 08:00 to 18:10 is 10:40, or 10:55 when international', async () => {
    await launchApp();
    await fillCrewDuty('0800', '1810');
    expect(getHeadline()).toHaveTextContent('10:40');

    await pressControl('Voo internacional');

    expect(getHeadline()).toHaveTextContent('10:55');
  });

  it('check 2: Air Taxi at 06:00 gives 16:30 by law, and 18:30 under the operator profile', async () => {
    await launchApp();
    await fillAirTaxi('0600');
    expect(getHeadline()).toHaveTextContent('16:30');

    await pressControl('Operador');

    expect(getHeadline()).toHaveTextContent('18:30');
  });

  it('check 3: Split Duty converts 105 night minutes to 120', async () => {
    await launchApp();
    await fillSplitDuty('1000', '1300', '1700', '2245');
    await pressControl('Operador');

    expect(getFigure('Trabalho noturno, 1:45 convertidas')).toHaveTextContent(/2:00$/);
  });

  it('check 4: Split Duty rejects a 2 h interruption', async () => {
    await launchApp();
    await fillSplitDuty('0600', '1000', '1200', '1600');

    expect(withinResultCard().getByRole('alert')).toHaveTextContent(
      'Fim da interrupção: ela dura 2:00, e o mínimo é 3:01.',
    );
    expect(getHeadline()).toHaveTextContent('--:--');
  });

  it('check 9: Appendix E disables "Calcular" while the confirmation is off', async () => {
    await launchApp();
    await pressControl('Apêndice E Jatos privados');
    await typeInto('Apresentação', '0800');

    expect(screen.getByLabelText('Calcular')).toBeDisabled();
  });

  it('check 11: deleting the only saved calculation empties History', async () => {
    await launchApp();
    await fillCrewDuty('0800', '1810');
    await saveAndReturnHome();
    await pressControl('Histórico');
    await pressControl('Excluir Jornada realizada');

    expect(screen.getByText('Nenhum cálculo salvo')).toBeVisible();
  });

  it('check 12: postFlightDomesticMin 40 makes check 1 give 10:50', async () => {
    await launchApp();
    await pressControl('Ajustes');
    await pressControl('Voo doméstico: 30 min');
    await typeInto('Minutos', '40');
    await submitField('Minutos');
    await pressControl('Cálculos');
    await fillCrewDuty('0800', '1810');

    expect(getHeadline()).toHaveTextContent('10:50');
  });
});
