import Mapbox from '@rnmapbox/maps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createMapView} from './MapView';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  StyleURL: {},
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
}));

const viewport = {center: {lat: 53.4, lng: -1.5}, radiusKm: 10};
const idleState = {properties: {center: [-2, 54]}};
const onPan = jest.fn();
const onChange = jest.fn();
const onUnavailable = jest.fn();

async function renderMap(accessToken = 'pk.test'): Promise<void> {
  const MapView = createMapView(accessToken);
  render(
    <MapView
      label="Map"
      viewport={viewport}
      editableMarker={{position: null, element: <></>, onChange}}
      onPan={onPan}
      onUnavailable={onUnavailable}
    />,
  );
  await act(async () => {});
}

function fireMapEvent(name: string, payload?: object): void {
  fireEvent(screen.getByLabelText('Map'), name, payload);
}

beforeEach(() => jest.clearAllMocks());

test('without a token, reports that it is unavailable and never calls the SDK', async () => {
  await renderMap('');

  expect(onUnavailable).toHaveBeenCalled();
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.queryByLabelText('Map')).toBeNull();
});

test('disables telemetry', async () => {
  await renderMap();

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('is unavailable when the map fails to load', async () => {
  await renderMap();

  fireMapEvent('mapLoadingError');

  expect(onUnavailable).toHaveBeenCalled();
});

test('stays available when a tile fails after the map has loaded', async () => {
  await renderMap();

  fireMapEvent('didFinishLoadingMap');
  fireMapEvent('mapLoadingError');

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('reports the center after a gesture and its deceleration', async () => {
  await renderMap();

  fireMapEvent('cameraChanged', {gestures: {isGestureActive: true}});
  fireMapEvent('cameraChanged', {gestures: {isGestureActive: false}});
  fireMapEvent('mapIdle', idleState);

  expect(onPan).toHaveBeenCalledWith({lat: 54, lng: -2});
});

test('does not report a programmatic camera move as a pan', async () => {
  await renderMap();

  fireMapEvent('cameraChanged', {gestures: {isGestureActive: false}});
  fireMapEvent('mapIdle', idleState);

  expect(onPan).not.toHaveBeenCalled();
});

test('a tap positions the editable marker', async () => {
  await renderMap();

  fireMapEvent('press', {geometry: {coordinates: [-1.4, 53.3]}});

  expect(onChange).toHaveBeenCalledWith({lat: 53.3, lng: -1.4});
});
