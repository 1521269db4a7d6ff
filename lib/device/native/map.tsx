import Constants from 'expo-constants';
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapMarker, Marker, type Region as NativeRegion } from 'react-native-maps';
import { useTheme } from 'react-native-paper';

import type { MapMarkerProps, MapProvider, MapViewProps, Region } from '../map';

function toNativeRegion({ lat, lng, latDelta, lngDelta }: Region): NativeRegion {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function fromNativeRegion(region: NativeRegion): Region {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Google Maps reports east minus west, which is negative across the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta };
}

function NativeMapView({
  ref,
  initialRegion,
  isStatic = false,
  bottomInset = 0,
  onRegionChange,
  children,
}: MapViewProps): ReactNode {
  const { dark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => mapRef.current?.animateToRegion(toNativeRegion(region)),
  }));

  return (
    <MapView
      ref={mapRef}
      initialRegion={toNativeRegion(initialRegion)}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      // Google Maps can take padding only once it is ready.
      mapPadding={isReady ? { top: 0, left: 0, right: 0, bottom: bottomInset } : undefined}
      // Android ignores `userInterfaceStyle` whenever `liteMode` is set, even to false.
      liteMode={isStatic || undefined}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      // A region describes only a flat map with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange?.(fromNativeRegion(region))}
    >
      {children}
    </MapView>
  );
}

function NativeMarker({
  location,
  label,
  contentKey,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const markerRef = useRef<MapMarker>(null);

  useEffect(() => {
    if (Platform.OS === 'android') markerRef.current?.redraw();
  }, [contentKey]);

  return (
    <Marker
      ref={markerRef}
      accessibilityRole="button"
      accessibilityLabel={label}
      coordinate={{ latitude: location.lat, longitude: location.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={zIndex}
      onPress={() => onPress()}
    >
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

export const nativeMap: MapProvider = {
  // Google Maps crashes the app when it is mounted without an API key.
  isAvailable: Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true,
  MapView: NativeMapView,
  Marker: NativeMarker,
};
