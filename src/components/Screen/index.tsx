import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RefreshControl} from 'components/RefreshControl';
import {spacing} from 'theme';
import {styles} from './styles';
import {useScrollToFocusedInput} from './useScrollToFocusedInput';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content scrolls itself, or must not scroll. */
  scroll?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  onRefresh,
  refreshing = false,
  contentStyle,
  testID,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const {scrollRef, contentRef, handleLayout} =
    useScrollToFocusedInput<ScrollView>();
  const rootRef = useRef<View>(null);
  const [windowOffset, setWindowOffset] = useState(0);
  const safeAreaPadding = {
    paddingTop: Math.max(insets.top, spacing.md),
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // KeyboardAvoidingView assumes a parent at the top of the window, but a notice can be above it.
  function measureWindowOffset(): void {
    rootRef.current?.measure((_x, _y, _width, _height, _pageX, pageY = 0) =>
      setWindowOffset(pageY),
    );
  }

  return (
    <View
      ref={rootRef}
      testID={testID}
      onLayout={measureWindowOffset}
      style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={styles.column}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContainer}
            onLayout={handleLayout}
            refreshControl={
              onRefresh && (
                <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
              )
            }>
            <View
              ref={contentRef}
              style={[styles.content, styles.scrollContent, contentStyle]}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent, contentStyle]}>
            {children}
          </View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
