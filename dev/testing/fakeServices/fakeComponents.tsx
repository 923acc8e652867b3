import {useState} from 'react';
import {Pressable, Text, TextInput, View} from 'react-native';
import type {
  DatePickerProps,
  OverflowMenuProps,
  PlatformComponents,
  MapViewProps,
} from 'services/components';

/**
 * Tests read the props from the `map` element, and fire its `pan`,
 * `unavailable` and `mapPress` events.
 */
function FakeMapView({markers, editableMarker, ...props}: MapViewProps) {
  const hostProps = {...props, onMapPress: editableMarker?.onChange};
  return (
    <View testID="map" {...hostProps}>
      {markers?.map(marker => (
        <View key={marker.id}>{marker.element}</View>
      ))}
    </View>
  );
}

/** Tests select a date with `fireEvent(picker, 'change', date)`. */
function FakeDatePicker(props: DatePickerProps) {
  return <View aria-label={props.label} {...props} />;
}

function FakeOverflowMenu({
  label,
  actions,
  children,
  testID,
}: OverflowMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        testID={testID}
        onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        actions.map(action => (
          <Pressable
            key={action.id}
            role="menuitem"
            testID={`menu-${action.id}`}
            disabled={action.disabled}
            onPress={() => {
              setIsOpen(false);
              action.onPress();
            }}>
            <Text>{action.title}</Text>
          </Pressable>
        ))}
    </View>
  );
}

export const fakeComponents: PlatformComponents = {
  MapView: FakeMapView,
  DatePicker: FakeDatePicker,
  OverflowMenu: FakeOverflowMenu,
  SheetTextInput: TextInput,
};
