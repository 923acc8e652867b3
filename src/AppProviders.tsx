import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ConfirmDialogProvider} from 'components/ConfirmDialog';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {ReportSheetProvider} from 'components/ReportSheet';
import {RulesSheetProvider} from 'components/RulesSheet';
import {SheetProvider} from 'components/Sheet/SheetProvider';
import {StorageNotice} from 'components/StorageNotice';
import {ToastProvider} from 'components/Toast';
import {DataProvider} from 'data/DataProvider';
import {LanguageProvider} from 'i18n/LanguageProvider';
import {GuestTabProvider} from 'navigation/GuestTabProvider';
import {NavigationProvider} from 'navigation/NavigationProvider';
import {ServicesProvider} from 'services/context';
import type {Services} from 'services/types';
import {colors} from 'theme';

function OverlayProviders({children}: PropsWithChildren) {
  return (
    <ConfirmDialogProvider>
      <SheetProvider>
        <RulesSheetProvider>
          <ReportSheetProvider>{children}</ReportSheetProvider>
        </RulesSheetProvider>
      </SheetProvider>
    </ConfirmDialogProvider>
  );
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{services: Services}>): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          {/* DataProvider remounts its children when the account changes. */}
          <ToastProvider>
            <GuestTabProvider>
              <DataProvider>
                <LanguageProvider>
                  <ErrorBoundary>
                    <NavigationProvider>
                      <OverlayProviders>
                        <StorageNotice>{children}</StorageNotice>
                      </OverlayProviders>
                    </NavigationProvider>
                  </ErrorBoundary>
                </LanguageProvider>
              </DataProvider>
            </GuestTabProvider>
          </ToastProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
