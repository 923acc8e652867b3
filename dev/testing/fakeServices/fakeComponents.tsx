import {useState} from 'react';
import {Pressable, Text, TextInput, View} from 'react-native';
import type {
  DatePickerProps,
  OverflowMenuProps,
  PlatformComponents,
  VenueMapProps,
} from 'services/components';

/**
 * Tests read the props from the `venue-map` element, and fire its `pan`,
 * `unavailable` and `mapPress` events.
 */
function FakeVenueMap(props: VenueMapProps) {
  const hostProps = {...props, onMapPress: props.editablePin?.onChange};
  return (
    <View testID="venue-map" {...hostProps}>
      {props.pins?.map(pin => (
        <Pressable
          key={pin.id}
          testID={`map-pin-${pin.id}`}
          onPress={() => props.onPinPress?.(pin.id)}
        />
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
  VenueMap: FakeVenueMap,
  DatePicker: FakeDatePicker,
  OverflowMenu: FakeOverflowMenu,
  SheetTextInput: TextInput,
};
