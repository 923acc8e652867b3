export interface SharedFile {
  /** The file name, with its extension. */
  name: string;
  mimeType: string;
  /** Text that is encoded as UTF-8. */
  content: string;
}

/** The system share sheet. Cancelling resolves; a failure rejects. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFiles(files: SharedFile[]): Promise<void>;
}
