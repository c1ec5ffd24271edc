import { ok } from '../support/client';
import { usePhone } from '../support/phone';
import { orderInProgress, publishValues } from '../support/results';

const { lab, phone } = usePhone();

test('an uncovered trend is charted, and is veiled again once the app is left', async () => {
  const [patient, operator] = [await lab.patient(), await lab.operator()];
  const analytes = [{ ranges: [{ high: 15 }] }];
  const load = await lab.add.test(lab.city, { name: 'Viral load', sensitive: true, analytes });
  for (const value of ['240', '<15']) {
    const order = await orderInProgress(lab, { patient, operator, tests: [load] });
    await ok(publishValues(operator, order, [[load.analytes[0], value]]));
  }
  phone.launch();
  await phone.signIn(patient.user.phone);
  await phone.tap(/Results/, 'tab');
  await phone.tap('By analyte', 'radio');
  await phone.tap('Show');
  await phone.tap(/Viral load/);

  await phone.until(() => {
    const chart = phone.screen.getByLabelText(/^Chart of Viral load: 2 results/);
    chart.props.onLayout({ nativeEvent: { layout: { width: 326 } } });
    const drawn = (part) => phone.screen.getAllByTestId(part, { includeHiddenElements: true });
    expect(drawn('chart-markers')).toHaveLength(2);
    expect(drawn('range-band')).toHaveLength(1);
  });

  await phone.leave();
  await phone.comeBack();
  await phone.until(() => expect(phone.screen.queryAllByText(/Viral load/).length).toBe(0));
  await phone.see('Confidential results');
});
