import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getAuth } from 'firebase/auth';
import { Linking, NativeModules, Platform } from 'react-native';
import { sampleRentals } from '../../dev/sample/rentals';
import { sampleVehicle } from '../../dev/sample/vehicles';
import { getNativeMap, install, press, recordRerenders, settle, type } from './support/app';
import { backend, EMAIL, fetchFromBackend, UID } from './support/backend';
import { emitPosition, resetPhone } from './support/phone';
import { pickup, ride, settings, taxiOption, user } from './support/samples';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  ...jest.requireActual('./support/backend').firestore,
}));
jest.useFakeTimers({ now: Date.UTC(2027, 5, 15, 9) });
globalThis.fetch = fetchFromBackend;

const rentals = sampleRentals('host');
const boat = Object.values(rentals).find(({ serviceCode }) => serviceCode === 'boat_rental');
const host = { name: 'Host Sample', photoUrl: '', rating: null };

const TERMS_URL = 'https://fjordvei.test/terms';
const open = install({ ...settings, APPLE_SIGN_IN: 'true', TERMS_URL });
const errors = jest.spyOn(console, 'error');
const sees = text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

beforeEach(async () => {
  errors.mockClear();
  resetPhone();
  backend.clear();
  backend.put({ [`users/${UID}`]: user, ...rentals });
  backend.reply({
    searchPlaces: {
      places: [{ ...taxiOption.dropoff, municipality: 'Oslo', kind: 'district', inNorway: true }],
    },
    locatePoint: { label: pickup.label, inNorway: true },
    rentalAvailability: { vehicles: [{ ...boat, host, taken: [], blocked: [] }] },
    quoteRide: { options: [taxiOption] },
  });
  await getAuth().signOut();
  await open();
});

afterEach(() => expect(errors.mock.calls.map(String)).toEqual([]));

describe('signed out', () => {
  it('offers only the sign-in providers that are set up', () => {
    const labels = screen.queryAllByText(/^Continue with/).map(({ props }) => props.children);
    expect(labels).toEqual(Platform.OS === 'ios' ? ['Continue with Apple'] : []);
  });

  it('links to the operator’s terms at sign-up', async () => {
    await press('Create account');
    await press(/^Terms/);
    expect(Linking.openURL).toHaveBeenCalledWith(TERMS_URL);
  });

  it.each([
    ['Create account', 'Sign up'],
    ['Forgot password?', 'Send link'],
  ])('opens "%s"', async (link, action) => {
    await press(link);
    sees(action);
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    await type('Email', EMAIL);
    await type('Password', 'a sample password');
    await press('Sign in');
    await settle(() => emitPosition(pickup));
  });

  it('shows Home on a map made of the app’s own assets', async () => {
    sees('Where to?');
    expect(screen.getByTestId('me-marker')).toBeOnTheScreen();
    const style = JSON.parse(getNativeMap().props.mapStyle);
    expect(style.sources.base.tiles).toEqual(['asset://map/tiles/base/{z}/{x}/{y}.pbf']);
  });

  it('prices a ride, and says that it cannot be paid without a card vendor', async () => {
    await press('Where to?');
    await type('Destination', 'grunerlokka');
    await press(/^Grünerløkka/);
    expect(screen.getByLabelText(/^Taxi.*265.*4 seats/)).toBeOnTheScreen();
    await press(/^Confirm/);
    sees(/Card payments are not set up/);
  });

  it('picks a place on the map', async () => {
    await press('Where to?');
    await press(/^Choose on map/);
    sees('Take me here');
  });

  it('follows a ride from the search to the rating', async () => {
    const moveTo = state => settle(() => backend.put({ 'bookings/ride': ride({ state }) }));
    await moveTo('searching');
    expect(screen.getByTestId('searching-marker')).toBeOnTheScreen();
    await moveTo('driver_arriving');
    sees('EX 10001');
    await moveTo('completed');
    sees('Tap a star');
  });

  it('saves a live ride on the device', async () => {
    await settle(() => backend.put({ 'bookings/ride': ride({ state: 'driver_arriving' }) }));
    const keys = await AsyncStorage.getAllKeys();
    const values = await Promise.all(keys.map(key => AsyncStorage.getItem(key)));
    expect(values).toContainEqual(expect.stringContaining('"state":"driver_arriving"'));
  });

  it('re-renders only the marker and the ETA when the driver moves', async () => {
    const booking = ride({ state: 'driver_arriving' });
    const { driverId, vehicleId, serviceCode } = booking;
    const status = { driverId, vehicleId, serviceCode, online: true, geohash: 'u4x', heading: 180 };
    const setDriverLatitude = lat =>
      backend.put({
        [`driverStatus/${driverId}`]: { ...status, lat, lng: pickup.lng, updatedAt: Date.now() },
      });
    await settle(() => backend.put({ 'bookings/ride': booking }));
    await settle(() => setDriverLatitude(pickup.lat + 0.02));

    const rerenders = await recordRerenders(() => setDriverLatitude(pickup.lat + 0.01));
    const rootNames = rerenders.map(ancestorNames =>
      ancestorNames.find(name => /^(Eta|VehicleMarker)$/.test(name)),
    );
    expect(new Set(rootNames)).toEqual(new Set(['Eta', 'VehicleMarker']));
  });

  it('lists a past trip and opens it', async () => {
    await settle(() => backend.put({ 'bookings/ride': ride({ state: 'completed' }) }));
    await press(/^Trips/);
    await press('Past');
    await press(/Grünerløkka/);
    sees('Trip details');
  });

  it('prices a boat rental', async () => {
    await press(/^Rentals/);
    await press(new RegExp(boat.plateOrName));
    sees(/^Back by/);
  });

  it('shows the rental stations on a map', async () => {
    await press(/^Rentals/);
    await press('All stations');
    await press('Map');
    expect(screen.getAllByTestId('station-marker').length).toBeGreaterThan(1);
  });

  it.each([
    [/^Favourites/, 'No favourites yet'],
    [/^Payment methods/, 'No cards yet'],
    [/^Data credits/, /OpenStreetMap/],
  ])('opens %s from Profile', async (row, content) => {
    await press(/^Profile/);
    sees('Fjordvei is run by Sample AS');
    await press(row);
    sees(content);
  });

  it('keeps an online driver’s screen on, sends their position and shows their job', async () => {
    const vehicle = sampleVehicle(UID, 'taxi', 1);
    await settle(() => backend.put({ [`vehicles/${vehicle.id}`]: vehicle }));
    await press(/^Profile/);
    await press(/^Switch to driver mode/);
    await press(/^Offline/);
    await settle(() => emitPosition({ lat: 59.92, lng: 10.74, heading: 90, speed: 8 }));
    expect(NativeModules.ReactNativeKCKeepAwake.activate).toHaveBeenCalled();
    expect(backend.get(`driverStatus/${UID}`)).toMatchObject({ online: true, lat: 59.92 });

    const job = ride({ state: 'driver_arriving', riderId: 'other', driverId: UID });
    await settle(() => backend.put({ 'bookings/ride': job }));
    sees('Arrived');
    expect(screen.getByTestId('vehicle-marker')).toBeOnTheScreen();
  });
});
