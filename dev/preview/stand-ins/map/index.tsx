import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';

import type { MapMarkerProps, MapProvider, MapViewProps } from '@/lib/device/map';
import type { Size } from '@/lib/map/geometry';

import { buildBasemapStyle } from './basemap';
import {
  type Camera,
  fitCamera,
  getPixelOffset,
  getVisibleRegion,
  panCamera,
  zoomCamera,
} from './camera';

const IDLE_DELAY_MS = 120;
const WHEEL_PIXELS_PER_DOUBLING = 240;

const CameraContext = createContext<Camera>({ x: 0, y: 0, worldSize: 0 });

function DrawnMap({
  ref,
  initialRegion,
  isStatic,
  size,
  onRegionChange,
  children,
}: MapViewProps & { size: Size }): ReactNode {
  const { dark } = useTheme();
  const [camera, setCamera] = useState(() => fitCamera(initialRegion, size));
  const reportRegion = useEffectEvent(() => onRegionChange?.(getVisibleRegion(camera, size)));

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => setCamera(fitCamera(region, size)),
  }));

  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  const gesture = useMemo(() => {
    const gestures = [
      Gesture.Pan().onChange(({ changeX, changeY }) =>
        setCamera((current) => panCamera(current, { x: changeX, y: changeY })),
      ),
      Gesture.Pinch().onChange(({ scaleChange }) =>
        setCamera((current) => zoomCamera(current, scaleChange)),
      ),
    ];
    return Gesture.Simultaneous(...gestures.map((each) => each.runOnJS(true).enabled(!isStatic)));
  }, [isStatic]);

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <div
          style={{
            position: 'absolute',
            inset: 0,
            overflow: 'clip',
            ...buildBasemapStyle(camera, dark),
          }}
          onDoubleClick={() => setCamera(zoomCamera(camera, 2))}
          onWheel={({ deltaY }) =>
            setCamera(zoomCamera(camera, 2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING)))
          }
        >
          <CameraContext value={camera}>{children}</CameraContext>
        </div>
      </View>
    </GestureDetector>
  );
}

function BrowserMapView(props: MapViewProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A hidden screen is laid out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <DrawnMap size={size} {...props} />}
    </View>
  );
}

function BrowserMarker({ location, label, zIndex, onPress, children }: MapMarkerProps): ReactNode {
  const { x, y } = getPixelOffset(use(CameraContext), location);
  const transform = `translate(-50%, -50%) translate(${x}px, ${y}px)`;
  return (
    <div style={{ position: 'absolute', left: '50%', top: '50%', transform, zIndex }}>
      <Pressable role="button" aria-label={label} onPress={() => onPress()}>
        {children}
      </Pressable>
    </div>
  );
}

export const browserMap: MapProvider = {
  isAvailable: true,
  MapView: BrowserMapView,
  Marker: BrowserMarker,
};
