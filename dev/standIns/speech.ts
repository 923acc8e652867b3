import {VOICE_LOCALES, type SpeechService} from 'services/speech';
import {colors, fonts} from 'theme';
import {createOverlay} from './overlay';

const CAPTION_DURATION_MS = 4000;

/** The caption fits in the margin below the lowest row of controls. */
function showCaption(text: string): void {
  const caption = createOverlay('div', 'last-call', {
    inset: 'auto 0 0',
    overflow: 'hidden',
    color: colors.textSecondary,
    font: `9px/10px ${fonts.semiBold}`,
    textAlign: 'center',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    pointerEvents: 'none',
  });
  caption.textContent = text;
  setTimeout(() => {
    caption.style.opacity = '0';
  }, CAPTION_DURATION_MS);
}

export const speech: SpeechService = {
  speak(text, {language, rate}) {
    showCaption(text);
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = VOICE_LOCALES[language];
    utterance.rate = rate;
    speechSynthesis.cancel();
    speechSynthesis.speak(utterance);
  },
  stop: () => speechSynthesis.cancel(),
};
