import type {ComponentType, ReactElement, ReactNode, Ref} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import type {Coordinates} from 'domain/geography/types';

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Drawn centered on `position`. It handles its own presses. */
  element: ReactElement;
}

/** The circle that the camera fits. */
export interface MapViewport {
  center: Coordinates;
  radiusKm: number;
}

export interface EditableMarker {
  /** Null until the user sets a position. */
  position: Coordinates | null;
  element: ReactElement;
  /** Called when the marker is dropped, and when the map is tapped. */
  onChange: (position: Coordinates) => void;
}

/** The map fills its parent. */
export interface MapViewProps {
  label: string;
  /** The camera moves whenever this object's identity changes. */
  viewport: MapViewport;
  /** Outlines the viewport's circle as the search area. */
  showRadius?: boolean;
  markers?: MapMarker[];
  editableMarker?: EditableMarker;
  /** Called with the new center after the user moves the map. */
  onPan?: (center: Coordinates) => void;
  /** Called if there is no access token, or the map fails to load. */
  onUnavailable: () => void;
}

/** An inline picker; the caller supplies the surrounding sheet or card. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  label: string;
  /** A BCP 47 tag, which also selects the 12-hour or 24-hour clock. */
  locale: string;
  minimumDate?: Date;
  maximumDate?: Date;
  minuteInterval?: 1 | 5 | 10 | 15 | 30;
  testID?: string;
}

export interface MenuAction {
  id: string;
  title: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export interface OverflowMenuProps {
  label: string;
  actions: MenuAction[];
  /** The trigger's content. It must not handle presses itself. */
  children: ReactNode;
  testID?: string;
}

export type SheetTextInputProps = TextInputProps & {ref?: Ref<TextInput>};

/** The components that need native code. */
export interface PlatformComponents {
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  OverflowMenu: ComponentType<OverflowMenuProps>;
  /** A TextInput that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<SheetTextInputProps>;
}
