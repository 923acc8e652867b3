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
  isLocating?: boolean;
  failure?: LocationFailure | 'unknownPostcode';
  /** Another country's district with the postcode that was entered. */
  alternative?: District | null;
}

export interface LocationLookup extends LookupState {
  inputRef: RefObject<TextInput | null>;
  /** The postcode field's text, or null while it shows the location's name. */
  draft: string | null;
  setDraft: Dispatch<SetStateAction<string | null>>;
  locateDevice: () => Promise<void>;
  submitPostcode: () => void;
  selectDistrict: (district: District) => void;
  selectLocation: (location: SearchLocation) => void;
}

/** Finds a location by GPS or by postcode, and passes it to `onFound`. */
export function useLocationLookup(
  onFound: (location: SearchLocation) => void,
): LocationLookup {
  const services = useServices();
  const country = useHomeCountry();
  const inputRef = useRef<TextInput>(null);
  const selectionCount = useRef(0);
  const [draft, setDraft] = useState<string | null>(null);
  const [state, setState] = useState<LookupState>({});

  function selectLocation(location: SearchLocation): void {
    selectionCount.current += 1;
    setDraft(null);
    setState({});
    inputRef.current?.blur();
    onFound(location);
  }

  function selectDistrict(district: District): void {
    selectLocation({
      source: 'postcode',
      center: district.center,
      label: formatDistrict(district),
    });
  }

  async function locateDevice(): Promise<void> {
    const initialSelectionCount = selectionCount.current;
    setState({isLocating: true});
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
      setState({failure: result.status});
      inputRef.current?.focus();
    }
  }

  function submitPostcode(): void {
    if (!draft?.trim()) {
      return;
    }
    const resolution = resolvePostcode(draft, country);
    if (resolution) {
      selectDistrict(resolution.district);
      setState({alternative: resolution.alternative});
    } else {
      selectLocation({
        source: 'country',
        center: COUNTRY_CENTERS[country],
        country,
      });
      setDraft(draft);
      setState({failure: 'unknownPostcode'});
    }
  }

  return {
    ...state,
    inputRef,
    draft,
    setDraft,
    locateDevice,
    submitPostcode,
    selectDistrict,
    selectLocation,
  };
}
