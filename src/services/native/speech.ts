import Tts from 'react-native-tts';
import {
  VOICE_LOCALES,
  type SpeechOptions,
  type SpeechService,
} from 'services/speech';

/** The library's scale is piecewise linear: 0.25 is half speed, 0.5 normal and 0.75 double. */
function toLibraryRate(rate: number): number {
  return rate < 1 ? rate / 2 : (rate + 1) / 4;
}

/** Falls back to any voice of `language` if the regional voice is not installed. */
async function selectVoice(language: SpeechOptions['language']): Promise<void> {
  try {
    await Tts.setDefaultLanguage(VOICE_LOCALES[language]);
  } catch {
    await Tts.setDefaultLanguage(language);
  }
}

function ignoreError(): void {}

export function createSpeechService(): SpeechService {
  let latestRequestId = 0;

  function stopSpeech(): void {
    latestRequestId += 1;
    Tts.stop(false).catch(ignoreError);
  }

  async function speakText(
    text: string,
    {language, rate}: SpeechOptions,
  ): Promise<void> {
    stopSpeech();
    const requestId = latestRequestId;
    await Tts.getInitStatus();
    await Promise.all([
      selectVoice(language),
      Tts.setDefaultRate(toLibraryRate(rate)),
      Tts.setIgnoreSilentSwitch('obey'),
    ]);
    // A later request supersedes this one while the engine is being configured.
    if (requestId === latestRequestId) {
      await Tts.speak(text);
    }
  }

  return {
    speak(text, options) {
      speakText(text, options).catch(ignoreError);
    },
    stop: stopSpeech,
  };
}
