import { usePhone } from '../support/phone';

const mockLocation = {};

jest.mock('expo-location', () => {
  const permission = async () => ({
    status: mockLocation.permission,
    canAskAgain: mockLocation.permission !== 'denied',
  });
  return {
    ...jest.requireActual('expo-location'),
    hasServicesEnabledAsync: async () => mockLocation.on,
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync() {
      mockLocation.permission = mockLocation.answer;
      return permission();
    },
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: async () => ({ coords: { latitude: 55.74, longitude: 37.62 } }),
  };
});

const { lab, phone } = usePhone();

async function openOffices(location) {
  Object.assign(mockLocation, { on: true, ...location });
  const patient = await lab.patient();
  phone.launch();
  await phone.signIn(patient.user.phone);
  await phone.tap('Offices', 'tab');
}

async function changeInSettings(location) {
  await phone.leave();
  Object.assign(mockLocation, location);
  await phone.comeBack();
}

test('location is asked for on a tap, and a change in the settings is noticed on return', async () => {
  await openOffices({ permission: 'undetermined', answer: 'denied' });
  await phone.see('Enable location for nearest offices');
  expect(mockLocation.permission).toBe('undetermined');
  await phone.tap('Allow location');
  await phone.see('Open settings');
  await changeInSettings({ permission: 'granted', on: false });
  await phone.see('Location is switched off');
  await changeInSettings({ on: true });
  await phone.see('1.1 km');
});

test("an office is called, and its route is drawn inside the map's first view", async () => {
  await openOffices({ permission: 'granted' });
  await phone.see('1.1 km');
  await phone.tap(/^Call/);
  await phone.tap(/^Route/);
  await phone.see('1.1 km on foot');

  // Nothing is laid out under Jest.
  const layout = { width: 390, height: 400 };
  phone.screen.getByTestId('map-frame').props.onLayout({ nativeEvent: { layout } });
  const map = await phone.until(() => phone.screen.UNSAFE_getByType('MapView'));
  const { latitude, latitudeDelta } = map.props.initialRegion;
  expect(map.findByType('Polyline').props.coordinates).toEqual([
    { latitude: 55.74, longitude: 37.62 },
    { latitude: 55.75, longitude: 37.62 },
  ]);
  expect(latitude).toBeCloseTo(55.745, 4);
  expect(latitudeDelta).toBeGreaterThan(0.01);
  expect(latitudeDelta).toBeLessThan(0.02);

  await phone.tap('Open in the maps app');
  expect(phone.device.openedLinks).toEqual([
    'tel:+70000000001',
    process.env.EXPO_OS === 'ios'
      ? 'https://maps.apple.com/?daddr=55.75,37.62'
      : 'geo:55.75,37.62?q=55.75,37.62',
  ]);
});
