import {
  useRef,
  useState,
  type Dispatch,
  type RefObject,
  type SetStateAction,
} from 'react';
import type {TextInput} from 'react-native';
import type {SearchLocation} from 'data/redux/searchArea';
import {useHomeCountry} from 'data/venues/useHomeCountry';
import {COUNTRY_CENTERS} from 'domain/geography/countries';
import {formatDistrict, resolvePostcode, type District} from 'domain/postcodes';
import {useServices} from 'services/context';
import type {LocationFailure} from 'services/location';

interface LookupState {
  /** The location that the other fields apply to. */
  location: SearchLocation | null;
  isLocating?: boolean;
  failure?: LocationFailure | 'unknownPostcode';
  /** The submitted text, kept for correction. */
  unknownPostcode?: string;
  /** Another country's district with the postcode that was entered. */
  alternative?: District | null;
}

export interface LocationLookup extends LookupState {
  inputRef: RefObject<TextInput | null>;
  /** The postcode field's unsubmitted text, or null if there is none. */
  draft: string | null;
  setDraft: Dispatch<SetStateAction<string | null>>;
  locateDevice: () => Promise<void>;
  submitPostcode: () => void;
  selectDistrict: (district: District) => void;
  selectLocation: (location: SearchLocation) => void;
}

function createDistrictLocation(district: District): SearchLocation {
  return {
    source: 'postcode',
    center: district.center,
    label: formatDistrict(district),
  };
}

/** Finds a replacement for `location` by GPS or by postcode, and passes it to `onFound`. */
export function useLocationLookup(
  location: SearchLocation | null,
  onFound: (location: SearchLocation) => void,
): LocationLookup {
  const services = useServices();
  const country = useHomeCountry();
  const inputRef = useRef<TextInput>(null);
  const selectionCount = useRef(0);
  const [draft, setDraft] = useState<string | null>(null);
  const [state, setState] = useState<LookupState>({location});

  function selectLocation(
    found: SearchLocation,
    details?: Partial<LookupState>,
  ): void {
    selectionCount.current += 1;
    setDraft(null);
    setState({...details, location: found});
    inputRef.current?.blur();
    onFound(found);
  }

  async function locateDevice(): Promise<void> {
    const initialSelectionCount = selectionCount.current;
    setState({location, isLocating: true});
    const result = await services.location.getPosition();
    // A postcode that was entered in the meantime supersedes the position.
    if (selectionCount.current !== initialSelectionCount) {
      return;
    }
    if (result.status === 'found') {
      selectLocation({
        source: 'gps',
        center: result.coordinates,
        locatedAtMs: Date.now(),
      });
    } else {
      setState({location, failure: result.status});
      inputRef.current?.focus();
    }
  }

  function submitPostcode(): void {
    if (!draft?.trim()) {
      return;
    }
    const resolution = resolvePostcode(draft, country);
    if (resolution) {
      const {district, alternative} = resolution;
      selectLocation(createDistrictLocation(district), {alternative});
    } else {
      selectLocation(
        {source: 'country', center: COUNTRY_CENTERS[country], country},
        {failure: 'unknownPostcode', unknownPostcode: draft},
      );
    }
  }

  return {
    // `state` is obsolete once another screen has changed the shared location.
    ...(state.location === location ? state : {location}),
    inputRef,
    draft,
    setDraft,
    locateDevice,
    submitPostcode,
    selectDistrict: district =>
      selectLocation(createDistrictLocation(district)),
    selectLocation,
  };
}
