import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from 'components/IconButton';
import {useScrollToFocusedInput} from 'components/Screen/useScrollToFocusedInput';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';
import {InsideSheetContext} from './context';
import {styles} from './styles';
import {useSheetPresentation} from './useSheetPresentation';

const ANIMATION = {duration: 220};

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called when the user dismisses the sheet. It must set `visible` to false. */
  onClose: () => void;
  /** Allows the width that two columns need. */
  isWide?: boolean;
  testID?: string;
  /** Mounted anew each time that the sheet opens. */
  children: ReactNode;
}

// The library's default parts carry English accessibility labels.
function Backdrop(props: BottomSheetBackdropProps) {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityLabel={t('common.cancel')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.72}
    />
  );
}

function Background({style}: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** A modal bottom sheet that is as tall as its content, and scrolls beyond the window. */
export function Sheet({
  visible,
  title,
  onClose,
  isWide = false,
  testID,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {modalRef, presentationCount, handleDismiss} = useSheetPresentation(
    visible,
    onClose,
  );
  const {scrollRef, contentRef, handleLayout} =
    useScrollToFocusedInput<BottomSheetScrollViewMethods>();

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // Content panning would take the vertical drags of a date picker's wheels.
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
        onLayout={handleLayout}>
        <View
          key={presentationCount}
          ref={contentRef}
          testID={testID}
          role="dialog"
          aria-label={title}
          aria-modal={visible}
          aria-hidden={!visible}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            isWide && styles.wide,
            !visible && styles.closing,
            {paddingBottom: insets.bottom + spacing.lg},
          ]}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="headline" style={styles.title}>
              {title}
            </Text>
            <IconButton
              testID="close-sheet"
              icon="close"
              color="textSecondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <InsideSheetContext value={true}>{children}</InsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
