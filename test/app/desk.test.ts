import { ok } from '../support/client';
import { atOffice } from '../support/orders';
import { usePhone } from '../support/phone';
import { currentResults } from '../support/results';

const { lab, phone } = usePhone();

test("an operator publishes from a phone, which keeps nothing of the patient's", async () => {
  const [patient, operator] = [await lab.patient(), await lab.operator()];
  const crp = await lab.add.test(lab.city, { name: 'CRP', analytes: [{ ranges: [{ high: 5 }] }] });
  const order = await ok(patient.post('/orders', atOffice(lab.office, [crp])));

  phone.launch();
  await phone.signIn(operator.user.phone);
  await phone.tap(new RegExp(order.number));
  for (const step of ['Confirm order', 'Take sample', 'All correct, sample taken', 'Start work'])
    await phone.tap(step);
  await phone.type('CRP', '<0,50');
  await phone.tap('Review, then publish');
  await phone.tap('Publish');
  await phone.see('Results published');
  expect(await currentResults(patient, order)).toMatchObject([
    { display: '<0.50', flag: 'normal' },
  ]);

  await phone.tap('Order details');
  await phone.tap('Save PDF');
  await phone.until(() => expect(phone.device.shared).toHaveLength(1));
  await phone.until(() => expect(phone.filesWith('%PDF')).toEqual([]));
  expect([...phone.filesWith('personal'), ...phone.filesWith(order.number)]).toEqual([]);
});
