import { addDays, dateIn } from '@lab/core/rules/calendar';
import { usePhone } from '../support/phone';

const { lab, phone } = usePhone();

const inDays = (days) => addDays(dateIn(lab.city.timezone, new Date()), days);

test('a cart and its address outlive a restart, encrypted, and become a home visit', async () => {
  const { id } = await lab.add.test(lab.city);
  const { user } = await lab.patient();
  phone.launch();
  await phone.signIn(user.phone);
  await phone.see('Catalogue');
  phone.launch(`/test/${id}`);
  await phone.tap(/Add to order/);
  await phone.tap(/Go to cart/);
  await phone.tap('At home', 'radio');
  await phone.type(/^Address/, 'Linden Street 8');
  await phone.pickDate('Another date', inDays(20));
  await phone.see('Date within 14 days');
  const slotDate = inDays(5);
  await phone.pickDate('Another date', slotDate);
  await phone.see('08:00–09:00');

  phone.launch('/cart');
  await phone.tap(/^08:00/, 'radio');
  await phone.tap(/^Place order/);
  await phone.see('Show this code to the nurse');
  expect(await lab.db('orders')).toMatchObject([{ homeAddress: 'Linden Street 8', slotDate }]);
  expect(phone.filesWith('Linden')).toEqual([]);
});
