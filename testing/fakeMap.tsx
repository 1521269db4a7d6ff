import { useImperativeHandle } from 'react';
import { Pressable } from 'react-native';

function FakeMapView({ ref, onRegionChange, children }) {
  useImperativeHandle(ref, () => ({ animateToRegion: onRegionChange }));
  return children;
}

function FakeMarker({ label, onPress, children }) {
  return (
    <Pressable role="button" aria-label={label} onPress={onPress}>
      {children}
    </Pressable>
  );
}

export function createFakeMap() {
  return { isAvailable: true, MapView: FakeMapView, Marker: FakeMarker };
}
