/** Makes the preview look and behave like a phone, also in a wide window. */
import { enableMouseGestures } from './mouse-gestures';

// The transform makes the body the containing block of sheets, which are position: fixed.
const PREVIEW_CSS = `
  input, textarea { outline: none; }
  div:has(> input[role='switch']) > div:nth-child(2) { background: #FFFFFF !important; }
  [role='radio'], [role='checkbox'], [role='tab'], button { user-select: none; }
  textarea { field-sizing: content; }
  @media (min-width: 520px) {
    html { display: flex; align-items: center; justify-content: center; background: #DCE5F1; }
    body {
      width: 390px; height: min(100%, 880px); border-radius: 32px; overflow: hidden; contain: paint;
      transform: translateZ(0); box-shadow: 0 12px 48px #14254533;
    }
  }
  @media (min-width: 520px) and (prefers-color-scheme: dark) { html { background: #222B3D; } }
`;

export function framePreview(): void {
  const style = document.createElement('style');
  style.textContent = PREVIEW_CSS;
  document.head.append(style);
  enableMouseGestures();
}
