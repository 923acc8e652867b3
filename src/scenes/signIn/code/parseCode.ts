export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/**
 * Returns the code after the input's content changes from `previousCode` to
 * `text`. A pasted code, or typing after a complete one, replaces `previousCode`.
 */
export function parseCode(text: string, previousCode: string): string {
  const newText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const pastedCode = COMPLETE_CODE_PATTERN.exec(newText);
  if (pastedCode) {
    return extractDigits(pastedCode[0]);
  }
  return extractDigits(previousCode.length === CODE_LENGTH ? newText : text);
}
