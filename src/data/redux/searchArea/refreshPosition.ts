import type {AppThunk} from 'data/redux/store';
import {selectSearchArea, setSearchLocation} from '.';

const MAX_POSITION_AGE_MS = 10 * 60_000;

/** Replaces a stored GPS position that is too old. A failure keeps the old one. */
export function refreshStalePosition(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const {location} = selectSearchArea(getState());
    if (
      location?.source !== 'gps' ||
      Date.now() - location.locatedAtMs < MAX_POSITION_AGE_MS
    ) {
      return;
    }
    const result = await services.location.getPosition();
    if (
      result.status === 'found' &&
      selectSearchArea(getState()).location === location
    ) {
      dispatch(
        setSearchLocation({
          ...location,
          center: result.coordinates,
          locatedAtMs: Date.now(),
        }),
      );
    }
  };
}
