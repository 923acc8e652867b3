import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type RefObject} from 'react';
import {Keyboard} from 'react-native';
import {useAndroidBack} from 'navigation/useAndroidBack';

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  presentationCount: number;
  handleDismiss: () => void;
}

/** Drives BottomSheetModal's imperative API from `visible`, and handles Android's back button. */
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

  useAndroidBack(visible, onClose);

  function handleDismiss() {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return {modalRef, presentationCount, handleDismiss};
}
