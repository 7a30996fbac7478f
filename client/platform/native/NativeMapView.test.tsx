import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, Text } from 'react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';

import { MAP_COLORS } from '@/constants/map-colors';
import type { MapMarker, MapViewProps } from '../map-view';
import { NativeMapView } from './NativeMapView';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

// The library's own JavaScript runs; only its native side is declared present.
jest.mock('react-native-maps', () => {
  const { NativeModules, UIManager } = jest.requireActual('react-native');
  NativeModules.RNMapsAirModule = {};
  UIManager.hasViewManagerConfig = () => true;
  return jest.requireActual('react-native-maps');
});

const LYON = { latitude: 45.75, longitude: 4.85 };
const PARIS = { latitude: 48.85, longitude: 2.35 };
const DIJON = { latitude: 47.32, longitude: 5.04 };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 512, height: 800 } } };

const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Constants.expoConfig!.extra = { hasMapsKey: { [Platform.OS]: true } };
});

afterEach(() => jest.useRealTimers());

function createMarker(onPress = jest.fn()): MapMarker {
  return {
    id: 'sofa',
    position: LYON,
    size: { width: 64, height: 44 },
    zIndex: 1,
    content: <Text>60 €</Text>,
    action: { label: 'Sofa, 60 €', onPress },
  };
}

function renderMap(changes: Partial<MapViewProps> = {}) {
  const props: MapViewProps = {
    colorScheme: 'light',
    camera: { center: LYON, zoom: 8 },
    padding: { top: 150, bottom: 90 },
    markers: [],
    isInteractive: true,
    onUserMove: jest.fn(),
    onPress: jest.fn(),
    onLoad: jest.fn(),
    onFailure: jest.fn(),
    ...changes,
  };
  render(<NativeMapView {...props} />);
  return props;
}

function renderReadyMap(changes?: Partial<MapViewProps>) {
  const props = renderMap(changes);
  fireEvent(screen.root, 'layout', LAYOUT_EVENT);
  fireEvent(screen.root, 'mapReady');
  return props;
}

function finishCameraMove(isGesture: boolean) {
  const region = { ...PARIS, latitudeDelta: 0.1, longitudeDelta: 360 / 2 ** 9 };
  fireEvent(screen.root, 'regionChangeComplete', { nativeEvent: { region, isGesture } });
}

function isMarkerTracking() {
  return screen.UNSAFE_getByType(Marker).props.tracksViewChanges;
}

function finishMarkerLayout() {
  fireEvent(screen.getByText('60 €'), 'layout', LAYOUT_EVENT);
  act(() => jest.runOnlyPendingTimers());
}

describe('loading', () => {
  it('uses the Google provider', () => {
    renderMap();
    expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
  });

  it('styles the map for the colour scheme', () => {
    renderMap({ colorScheme: 'dark' });
    expect(screen.root.props.customMapStyleString).toContain(MAP_COLORS.dark.water);
  });

  it('reports that the tiles have loaded', () => {
    const { onLoad } = renderReadyMap();
    fireEvent(screen.root, 'mapLoaded');
    expect(onLoad).toHaveBeenCalled();
  });

  it('fails without creating a map when this platform has no key', () => {
    Constants.expoConfig!.extra = {
      hasMapsKey: { ios: true, android: true, [Platform.OS]: false },
    };
    const { onFailure } = renderMap();
    expect(onFailure).toHaveBeenCalled();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  it('applies the padding only once the map is ready', () => {
    renderMap();
    expect(screen.root.props.mapPadding).toBeUndefined();
    fireEvent(screen.root, 'mapReady');
    expect(screen.root.props.mapPadding).toEqual({ top: 150, bottom: 90, left: 0, right: 0 });
  });
});

describe('camera', () => {
  it('sets the first camera with no animation', () => {
    renderReadyMap();
    expect(setCamera).toHaveBeenCalledWith({ center: LYON, zoom: 8, heading: 0, pitch: 0 });
    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('animates to a new camera', () => {
    const camera = { center: PARIS, zoom: 10 };
    const props = renderReadyMap();
    screen.rerender(<NativeMapView {...props} camera={camera} />);
    expect(animateCamera).toHaveBeenCalledWith(expect.objectContaining(camera), expect.anything());
  });

  it('stays still when only the markers change', () => {
    const props = renderReadyMap();
    screen.rerender(<NativeMapView {...props} markers={[createMarker()]} />);
    expect(setCamera).toHaveBeenCalledTimes(1);
    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('reports the centre and the zoom after a gesture', () => {
    const { onUserMove } = renderReadyMap();
    finishCameraMove(true);
    expect(onUserMove).toHaveBeenCalledWith({
      center: {
        latitude: expect.closeTo(PARIS.latitude),
        longitude: expect.closeTo(PARIS.longitude),
      },
      zoom: expect.closeTo(10),
    });
  });

  it("does not report the app's own moves", () => {
    const { onUserMove } = renderReadyMap();
    finishCameraMove(false);
    expect(onUserMove).not.toHaveBeenCalled();
  });
});

describe('markers', () => {
  it('centres a marker on its position', () => {
    renderReadyMap({ markers: [createMarker()] });
    expect(screen.getByLabelText('Sofa, 60 €').props).toMatchObject({
      coordinate: LYON,
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  it('gives a marker press to the marker and not to the map', () => {
    const onMarkerPress = jest.fn();
    const stopPropagation = jest.fn();
    renderReadyMap({ markers: [createMarker(onMarkerPress)] });
    fireEvent.press(screen.getByLabelText('Sofa, 60 €'), { stopPropagation });
    expect(onMarkerPress).toHaveBeenCalled();
    expect(stopPropagation).toHaveBeenCalled();
  });

  it('keeps redrawing a marker until it is laid out', () => {
    renderReadyMap({ markers: [createMarker()] });
    act(() => jest.runOnlyPendingTimers());
    expect(isMarkerTracking()).toBe(true);
  });

  it('stops redrawing a marker after its layout', () => {
    renderReadyMap({ markers: [createMarker()] });
    finishMarkerLayout();
    expect(isMarkerTracking()).toBe(false);
  });

  it('redraws a marker when the colour scheme changes', () => {
    const props = renderReadyMap({ markers: [createMarker()] });
    finishMarkerLayout();
    screen.rerender(<NativeMapView {...props} colorScheme="dark" />);
    expect(isMarkerTracking()).toBe(true);
  });
});

describe('shapes', () => {
  it('draws the searched area', () => {
    const areaOutline = [LYON, PARIS, DIJON];
    renderReadyMap({ areaOutline });
    expect(screen.UNSAFE_getByType(Polygon).props.coordinates).toEqual(areaOutline);
  });

  it.each([
    ['its coordinates change', { routeLine: [PARIS, LYON] }],
    ['the colour scheme changes', { colorScheme: 'dark' as const }],
  ])('remounts a line when %s', (_, changes) => {
    const props = renderReadyMap({ routeLine: [LYON, PARIS] });
    const firstLine = screen.UNSAFE_getByType(Polyline).instance;
    screen.rerender(<NativeMapView {...props} {...changes} />);
    expect(screen.UNSAFE_getByType(Polyline).instance === firstLine).toBe(false);
  });

  it('remounts the searched area when its coordinates change', () => {
    const props = renderReadyMap({ areaOutline: [LYON, PARIS, DIJON] });
    const firstArea = screen.UNSAFE_getByType(Polygon).instance;
    screen.rerender(<NativeMapView {...props} areaOutline={[DIJON, PARIS, LYON]} />);
    expect(screen.UNSAFE_getByType(Polygon).instance === firstArea).toBe(false);
  });
});

it('zooms a map that takes no gestures out to a whole level on Android only', () => {
  renderReadyMap({ isInteractive: false, camera: { center: LYON, zoom: 7.8 } });
  const zoom = Platform.OS === 'android' ? 7 : 7.8;
  expect(setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom }));
});
