import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {Keyboard} from 'react-native';
import {navigationRef} from 'navigation/navigationRef';
import {useAndroidBack} from 'navigation/useAndroidBack';
import {RegisterSheetContext} from './context';

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  presentationCount: number;
  handleDismiss: () => void;
}

/** A sheet is above the navigator, so it would cover a screen that a link opens. */
function useCloseOnNavigation(visible: boolean, onClose: () => void): void {
  const closeSheet = useEffectEvent(onClose);
  useEffect(
    () =>
      visible
        ? navigationRef.addListener('state', () => closeSheet())
        : undefined,
    [visible],
  );
}

/** Drives BottomSheetModal's imperative API from `visible`, and makes the sheet modal. */
export function useSheetPresentation(
  visible: boolean,
  onClose: () => void,
): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  // dismiss() on a modal that is not presented blocks every later present().
  const isPresented = useRef(false);
  const [presentationCount, setPresentationCount] = useState(0);

  useEffect(() => {
    if (visible === isPresented.current) {
      return;
    }
    isPresented.current = visible;
    Keyboard.dismiss();
    if (visible) {
      setPresentationCount(count => count + 1);
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [visible]);

  const registerSheet = useContext(RegisterSheetContext);
  useEffect(
    () => (visible ? registerSheet() : undefined),
    [registerSheet, visible],
  );
  useAndroidBack(visible, onClose);
  useCloseOnNavigation(visible, onClose);

  function handleDismiss() {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return {modalRef, presentationCount, handleDismiss};
}
