export interface LocaleService {
  /** The user's ISO 639-1 language codes, most preferred first. */
  getLanguageCodes(): string[];
  /** The device region's ISO 3166-1 code, such as "GB". */
  getCountryCode(): string;
  uses24HourClock(): boolean;
}
