import type {Coordinates, Country} from 'domain/geography/types';

export interface DistrictCode {
  country: Country;
  /** A UK outward code, a Canadian forward sortation area, or five digits. */
  code: string;
}

export interface District extends DistrictCode {
  /** Empty for the few districts that the source data does not name. */
  placeName: string;
  center: Coordinates;
}

export interface PostcodeResolution {
  district: District;
  /** Another country's district with the same code, to offer to the user. */
  alternative: District | null;
}
