import { act, render, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';
import { PhoneMap } from '../../../mobile/src/adapters/phone-map';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const CAR = { id: 'car', lat: 21, lng: 73, title: 'Your car', isHighlighted: true };
const DEALER = { id: 'dealer', lat: 19, lng: 74, title: 'Dealer' };

function renderMap(props) {
  render(
    <PhoneMap markers={[CAR, DEALER]} focus={[CAR, DEALER]} onFailure={jest.fn()} {...props} />,
  );
  return screen.UNSAFE_getByType(MapView).props;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first region encloses the focus with a margin', () => {
  expect(renderMap().initialRegion).toEqual({
    latitude: 20,
    longitude: 73.5,
    latitudeDelta: 3.2,
    longitudeDelta: 1.6,
  });
});

test('a single position gets a region of non-zero size', () => {
  expect(renderMap({ focus: [CAR] }).initialRegion.latitudeDelta).toBe(0.05);
});

test('a pressed marker reports its id', () => {
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress });
  act(() => screen.root.props.onMapReady());

  screen.UNSAFE_getAllByType(Marker)[1].props.onPress();

  expect(onMarkerPress).toHaveBeenCalledWith('dealer');
});

test.each([
  { isReady: false, expectedFailureCount: 1 },
  { isReady: true, expectedFailureCount: 0 },
])(
  'with isReady $isReady after 10 s, $expectedFailureCount failures are reported',
  ({ isReady, expectedFailureCount }) => {
    const onFailure = jest.fn();
    renderMap({ onFailure });

    if (isReady) act(() => screen.root.props.onMapReady());
    act(() => jest.advanceTimersByTime(10_000));

    expect(onFailure).toHaveBeenCalledTimes(expectedFailureCount);
  },
);
