import {colors, fonts, radii, shadows} from 'theme';

const BANNER_DURATION_MS = 8000;

/** Appends an element above the app, replacing any with the same `testId`. */
export function createOverlay(
  tagName: 'div' | 'button',
  testId: string,
  style: Partial<CSSStyleDeclaration>,
): HTMLElement {
  removeOverlay(testId);
  const element = document.createElement(tagName);
  element.dataset.testid = testId;
  Object.assign(element.style, {position: 'fixed', zIndex: '10000'}, style);
  document.body.append(element);
  return element;
}

export function removeOverlay(testId: string): void {
  document.querySelector(`body > [data-testid="${testId}"]`)?.remove();
}

interface Banner {
  testId: string;
  title: string;
  body: string;
  onPress?: () => void;
}

/** Shows what the operating system would show. A press or a timeout removes it. */
export function showBanner({testId, title, body, onPress}: Banner): void {
  const banner = createOverlay('button', testId, {
    inset: '8px 0 auto',
    width: 'min(414px, 100vw - 16px)',
    margin: '0 auto',
    padding: '12px 16px',
    border: `1px solid ${colors.controlBorder}`,
    borderRadius: `${radii.md}px`,
    background: colors.skeleton,
    boxShadow: shadows.floating,
    color: colors.textMuted,
    font: `14px/20px ${fonts.semiBold}`,
    textAlign: 'left',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'anywhere',
    cursor: 'pointer',
  });
  const heading = document.createElement('div');
  heading.textContent = title;
  heading.style.font = `15px/21px ${fonts.extraBold}`;
  heading.style.color = colors.text;
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
