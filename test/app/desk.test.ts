import { ok } from '../support/client';
import { usePhone } from '../support/phone';
import { orderInProgress, publishValues } from '../support/results';

const { lab, phone } = usePhone();

const goBack = () =>
  process.env.EXPO_OS === 'android'
    ? jest.requireActual('react-native').DeviceEventEmitter.emit('hardwareBackPress')
    : phone.tap('Back');

test('Back leaves the review or the details before it leaves the order', async () => {
  const [patient, operator] = [await lab.patient(), await lab.operator()];
  const iron = await lab.add.test(lab.city, { analytes: [{ name: 'Iron' }] });
  const order = await orderInProgress(lab, { patient, operator, tests: [iron] });
  await ok(publishValues(operator, order, [[iron.analytes[0], '21']]));
  phone.launch();
  await phone.signIn(operator.user.phone);
  await phone.tap(new RegExp(order.number));
  await phone.type('Iron', '12');
  await phone.tap('Review, then publish');
  await phone.see('Review before publishing');
  await goBack();
  await phone.tap('Order details');
  await phone.see('Save PDF');
  await goBack();
  await phone.see('Published as 21');
  await goBack();
  await phone.seeNo('Published as 21');
});
