import {
  useEffect,
  useState,
  type CSSProperties,
  type MouseEvent,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EditableMarker, MapViewProps} from 'services/components';
import {colors, spacing} from 'theme';
import {Basemap} from './Basemap';
import {
  projectPosition,
  unprojectPoint,
  type Camera,
  type Point,
} from './camera';
import {useDrag} from './useDrag';

const surfaceStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  background: colors.mapGround,
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};

function addPoints(first: Point, second: Point): Point {
  return {x: first.x + second.x, y: first.y + second.y};
}

function getMarkerStyle({x, y}: Point): CSSProperties {
  return {
    position: 'absolute',
    left: `calc(50% + ${x}px)`,
    top: `calc(50% + ${y}px)`,
    transform: 'translate(-50%, -50%)',
  };
}

function getCircleStyle(center: Point, radius: number): CSSProperties {
  return {
    ...getMarkerStyle(center),
    width: radius * 2,
    height: radius * 2,
    border: `1px solid ${colors.mapRadiusLine}`,
    borderRadius: '50%',
    background: colors.mapRadiusFill,
  };
}

interface DraggableMarkerProps {
  marker: EditableMarker;
  point: Point;
  camera: Camera;
}

function DraggableMarker({marker, point, camera}: DraggableMarkerProps) {
  const drag = useDrag(delta =>
    marker.onChange(unprojectPoint(camera, addPoints(point, delta))),
  );
  return (
    <div
      data-testid="editable-marker"
      style={getMarkerStyle(addPoints(point, drag.delta))}
      {...drag.handlers}>
      {marker.element}
    </div>
  );
}

/** Drag to pan, double-click to zoom in, and Shift + double-click to zoom out. */
export function MapView(props: MapViewProps): ReactElement {
  const {viewport, editableMarker, onUnavailable} = props;
  const [visible, setVisible] = useState(viewport);
  const [radiusPixels, setRadiusPixels] = useState(100);
  const [basemapOffset, setBasemapOffset] = useState<Point>({x: 0, y: 0});
  const camera = {
    center: visible.center,
    pixelsPerKm: radiusPixels / visible.radiusKm,
  };

  useEffect(() => setVisible(viewport), [viewport]);
  useEffect(() => {
    // A phone without a connection cannot load tiles either.
    if (!navigator.onLine) {
      onUnavailable();
    }
  }, [onUnavailable]);

  const pan = useDrag(delta => {
    const center = unprojectPoint(camera, {x: -delta.x, y: -delta.y});
    setVisible({...visible, center});
    setBasemapOffset(addPoints(basemapOffset, delta));
    props.onPan?.(center);
  });
  const getPoint = (position: Camera['center']) =>
    addPoints(projectPosition(camera, position), pan.delta);

  function handleClick(event: MouseEvent): void {
    const {left, top, width, height} =
      event.currentTarget.getBoundingClientRect();
    const point = {
      x: event.clientX - left - width / 2,
      y: event.clientY - top - height / 2,
    };
    editableMarker?.onChange(unprojectPoint(camera, point));
  }

  function handleDoubleClick(event: MouseEvent): void {
    setVisible({
      ...visible,
      radiusKm: visible.radiusKm * (event.shiftKey ? 2 : 0.5),
    });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent}) =>
        setRadiusPixels(Math.max(1, nativeEvent.layout.height / 2 - spacing.md))
      }>
      <div
        role="group"
        aria-label={props.label}
        data-testid="map"
        data-lat={visible.center.lat}
        data-lng={visible.center.lng}
        style={surfaceStyle}
        onClick={handleClick}
        onDoubleClick={handleDoubleClick}
        {...pan.handlers}>
        <Basemap offset={addPoints(basemapOffset, pan.delta)} />
        {props.showRadius && (
          <div
            style={getCircleStyle(
              getPoint(viewport.center),
              viewport.radiusKm * camera.pixelsPerKm,
            )}
          />
        )}
        {props.markers?.map(marker => (
          <div
            key={marker.id}
            style={getMarkerStyle(getPoint(marker.position))}>
            {marker.element}
          </div>
        ))}
        {editableMarker?.position && (
          <DraggableMarker
            marker={editableMarker}
            point={getPoint(editableMarker.position)}
            camera={camera}
          />
        )}
      </div>
    </View>
  );
}
