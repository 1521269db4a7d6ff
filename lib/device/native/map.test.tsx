import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { nativeMap } from './map';

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class MockMarker extends Component {
    redraw = jest.fn();
    render() {
      return null;
    }
  }
  return { __esModule: true, default: 'MapView', Marker: MockMarker };
});

const REGION = { lat: -17, lng: 179, latDelta: 4, lngDelta: 4 };

it('is available without a Google Maps key on iOS only', () => {
  expect(nativeMap.isAvailable).toBe(Platform.OS === 'ios');
});

it('leaves liteMode unset on an interactive map, so that it can be dark', () => {
  render(<nativeMap.MapView initialRegion={REGION} />);

  expect(screen.UNSAFE_getByType(MapView).props.liteMode).toBeUndefined();
});

it('reports a positive span across the antimeridian', () => {
  const onRegionChange = jest.fn();
  render(<nativeMap.MapView initialRegion={REGION} onRegionChange={onRegionChange} />);

  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', {
    latitude: -17,
    longitude: 179,
    latitudeDelta: 4,
    longitudeDelta: -356,
  });

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it('redraws the bitmap of a marker on Android when its content changes', () => {
  const props = { location: REGION, label: 'Gate', onPress: jest.fn() };
  render(<nativeMap.Marker contentKey="loading" {...props} />);
  const redraw = screen.UNSAFE_getByType(Marker).instance.redraw.mockClear();

  screen.rerender(<nativeMap.Marker contentKey="loaded" {...props} />);

  expect(redraw).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
