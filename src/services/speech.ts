export interface SpeechOptions {
  language: 'en' | 'de';
  /** A multiple of the voice's normal speed, from 0.5 to 1.5. */
  rate: number;
}

/** Text to speech. Failures are silent, so neither method throws. */
export interface SpeechService {
  /** Interrupts the current utterance and speaks `text`. */
  speak(text: string, options: SpeechOptions): void;
  stop(): void;
}

export const VOICE_LOCALES = {en: 'en-GB', de: 'de-DE'} as const;
