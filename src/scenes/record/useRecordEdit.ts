import {useToast} from 'components/Toast';
import {selectStorageStatus} from 'data/redux/device';
import {useAppStore} from 'data/redux/hooks';
import type {AppThunk} from 'data/redux/store';

type EditRecord = (
  edit: AppThunk<Promise<void>>,
  successMessage: string,
) => Promise<void>;

/**
 * Returns a function that dispatches an edit and shows `successMessage` once it
 * is written. The app-wide storage banner reports a failed write instead.
 */
export function useRecordEdit(): EditRecord {
  const store = useAppStore();
  const showToast = useToast();
  return async (edit, successMessage) => {
    await store.dispatch(edit);
    if (!selectStorageStatus(store.getState()).hasWriteFailure) {
      showToast(successMessage);
    }
  };
}
