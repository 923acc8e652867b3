// Metro defers only named imports. A default import would load the SDK at launch.
import {
  Camera,
  FillLayer,
  MapView as NativeMapView,
  MarkerView,
  PointAnnotation,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
  type MapState,
} from '@rnmapbox/maps';
import {useEffect, useRef, useState, type ComponentType} from 'react';
import {StyleSheet} from 'react-native';
import type {MapViewport, MapViewProps} from 'services/components';
import {colors, spacing} from 'theme';
import {
  createCirclePolygon,
  getBounds,
  toCoordinates,
  toPosition,
} from './mapGeometry';

const CAMERA_PADDING = {
  paddingTop: spacing.md,
  paddingRight: spacing.md,
  paddingBottom: spacing.md,
  paddingLeft: spacing.md,
};
const RADIUS_STYLE = {
  fillColor: colors.mapRadiusFill,
  fillOutlineColor: colors.mapRadiusLine,
};

function getCameraStop(viewport: MapViewport) {
  return {
    bounds: getBounds(viewport),
    padding: CAMERA_PADDING,
    animationDuration: 0,
  };
}

function ViewportCamera({viewport}: {viewport: MapViewport}) {
  const cameraRef = useRef<Camera>(null);
  // Props would not move a panned camera back to an equal viewport.
  useEffect(() => {
    cameraRef.current?.setCamera(getCameraStop(viewport));
  }, [viewport]);
  return <Camera ref={cameraRef} defaultSettings={getCameraStop(viewport)} />;
}

function MapboxMap(props: MapViewProps) {
  const {viewport, editableMarker} = props;
  const hasUserMoved = useRef(false);
  const hasLoaded = useRef(false);

  function handleCameraChange({gestures}: MapState): void {
    hasUserMoved.current ||= gestures.isGestureActive;
  }

  function handleIdle({properties}: MapState): void {
    if (hasUserMoved.current) {
      hasUserMoved.current = false;
      props.onPan?.(toCoordinates(properties.center));
    }
  }

  /** One failed tile does not remove a map that has already been drawn. */
  function handleLoadingError(): void {
    if (!hasLoaded.current) {
      props.onUnavailable();
    }
  }

  function moveMarker({geometry}: {geometry: {coordinates: number[]}}): void {
    editableMarker?.onChange(toCoordinates(geometry.coordinates));
  }

  return (
    <NativeMapView
      accessibilityLabel={props.label}
      style={StyleSheet.absoluteFill}
      styleURL={StyleURL.Dark}
      // On Android, only a TextureView is clipped to its parent's rounded corners.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      onPress={moveMarker}
      onCameraChanged={handleCameraChange}
      onMapIdle={handleIdle}
      onDidFinishLoadingMap={() => {
        hasLoaded.current = true;
      }}
      onMapLoadingError={handleLoadingError}>
      <ViewportCamera viewport={viewport} />
      {props.showRadius && (
        <ShapeSource id="radius" shape={createCirclePolygon(viewport)}>
          <FillLayer id="radius-fill" style={RADIUS_STYLE} />
        </ShapeSource>
      )}
      {props.markers?.map(marker => (
        <MarkerView
          key={marker.id}
          coordinate={toPosition(marker.position)}
          allowOverlap>
          {marker.element}
        </MarkerView>
      ))}
      {editableMarker?.position && (
        <PointAnnotation
          id="editable-marker"
          coordinate={toPosition(editableMarker.position)}
          draggable
          onDragEnd={moveMarker}>
          {editableMarker.element}
        </PointAnnotation>
      )}
    </NativeMapView>
  );
}

async function initialiseMapbox(
  accessToken: string | undefined,
): Promise<void> {
  // Without a token, any call into the SDK can crash Android.
  if (!accessToken) {
    throw new Error('MAPBOX_ACCESS_TOKEN is not set.');
  }
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/** Returns a map that initialises the SDK when it first mounts. */
export function createMapView(
  accessToken: string | undefined,
): ComponentType<MapViewProps> {
  let initialisation: Promise<void> | undefined;

  return function MapView(props) {
    const {onUnavailable} = props;
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      initialisation ??= initialiseMapbox(accessToken);
      initialisation.then(() => setIsReady(true), onUnavailable);
    }, [onUnavailable]);
    return isReady ? <MapboxMap {...props} /> : null;
  };
}
