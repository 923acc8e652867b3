import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Ball} from 'components/Ball';

const ROW_LENGTHS = [1, 2, 3, 4, 5];

export function Rack(): ReactElement {
  return (
    <View style={styles.rack}>
      {ROW_LENGTHS.map(length => (
        <View key={length} style={styles.row}>
          {Array.from({length}, (_, index) => (
            <Ball key={index} value={1} size={28} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rack: {alignItems: 'center'},
  row: {flexDirection: 'row', gap: 1, marginBottom: -3},
});
