import type { ComponentType, PropsWithChildren, Ref } from 'react';

import type { Coordinates } from './location';

/** The centre of a map and the degrees that it spans. */
export interface Region extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapHandle {
  animateToRegion(region: Region): void;
}

export type MapViewProps = PropsWithChildren<{
  ref?: Ref<MapHandle>;
  initialRegion: Region;
  /** A static map ignores gestures. */
  isStatic?: boolean;
  /** The height at the bottom that other views cover. The provider's logo stays above it. */
  bottomInset?: number;
  /** Receives the visible region whenever the map stops moving. */
  onRegionChange?(region: Region): void;
}>;

export type MapMarkerProps = PropsWithChildren<{
  location: Coordinates;
  label: string;
  /** Must change whenever `children` look different, because Android draws them into a bitmap. */
  contentKey: string;
  zIndex?: number;
  onPress(): void;
}>;

export interface MapProvider {
  /** When false, `MapView` must not be mounted. */
  isAvailable: boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Centres its children on `location`. */
  Marker: ComponentType<MapMarkerProps>;
}
