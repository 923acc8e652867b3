import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {RegisterSheetContext} from './context';

/**
 * Hosts every Sheet, and hides `children` from screen readers while one is open.
 * A sheet's content renders here, so it can use only the contexts above this provider.
 */
export function SheetProvider({children}: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  const isCovered = openSheetCount > 0;

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View
          // View flattening would reparent the navigator when `isCovered` changes.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({screens: {flex: 1}});
