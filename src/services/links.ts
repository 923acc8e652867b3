import type {Coordinates} from 'domain/geography/types';

/** Opens other apps. Every method rejects if no app handles the link. */
export interface LinkService {
  openPhone(phoneNumber: string): Promise<void>;
  openDirections(destination: Coordinates): Promise<void>;
  openMail(address: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
