import { usePhone } from '../support/phone';

const { lab, phone } = usePhone();

async function changeInSettings(location) {
  await phone.leave();
  Object.assign(phone.device.location, location);
  await phone.comeBack();
}

async function shownMap() {
  const frame = await phone.layOut('map-frame');
  return phone.until(() => frame.findByType('MapView'));
}

test('location is asked for on a tap; then the map shows an office, which is called and routed to', async () => {
  const [me, office] = [55.74, 55.75].map((latitude) => ({ latitude, longitude: 37.62 }));
  Object.assign(phone.device.location, { answer: 'denied', position: me });
  phone.launch();
  await phone.signIn((await lab.patient()).user.phone);
  await phone.tap('Offices', 'tab');
  await phone.see('Enable location for nearest offices');
  expect(phone.device.location.permission).toBe('undetermined');
  await phone.tap('Allow location');
  await phone.see('Open settings');
  await changeInSettings({ permission: 'granted', on: false });
  await phone.see('Location is switched off');
  await changeInSettings({ on: true });
  await phone.see('1.1 km');

  await phone.tap('Map', 'radio');
  const pins = (await shownMap()).findAllByType('Marker');
  expect(pins.map(({ props }) => props.coordinate)).toEqual([me, office]);
  (await shownMap()).props.onMapReady();
  await phone.tap('Show where I am');
  await phone.until(() => expect(phone.device.mapRegion).toMatchObject(me));
  await phone.tap('ул. Садовая, 12');
  await phone.tap(/^Call/);
  await phone.tap(/^Route/);
  await phone.see('1.1 km on foot');

  const map = await shownMap();
  const { latitude, latitudeDelta } = map.props.initialRegion;
  expect(map.findByType('Polyline').props.coordinates).toEqual([me, office]);
  expect(latitude).toBeCloseTo(55.745, 4);
  expect(latitudeDelta).toBeGreaterThan(0.01);
  expect(latitudeDelta).toBeLessThan(0.02);

  // Android's map takes a new child only at the end, and none while it is covered.
  await phone.tap('Driving', 'radio');
  await phone.see('1.1 km by car');
  expect(map.children.map(({ type }) => type)).toEqual(['Marker', 'Marker', 'Polyline']);
  const maps = phone.screen.UNSAFE_getAllByType('MapView');
  expect(maps.length).toBe(process.env.EXPO_OS === 'ios' ? 2 : 1);

  await phone.tap('Open in the maps app');
  expect(phone.device.openedLinks).toEqual([
    'tel:+70000000001',
    process.env.EXPO_OS === 'ios'
      ? 'https://maps.apple.com/?daddr=55.75,37.62'
      : 'geo:55.75,37.62?q=55.75,37.62',
  ]);
});
