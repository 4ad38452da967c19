/** Makes the preview look and behave like a phone, also in a wide window. */

// The transform makes the body the containing block of sheets, which are position: fixed.
const PREVIEW_CSS = `
  input, textarea { outline: none; }
  div:has(> input[role='switch']) > div:nth-child(2) { background: #FFFFFF !important; }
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

const MAX_CLICK_TRAVEL_PX = 10;

/** A mouse drag ends in a click, unlike a finger's, and that click would close a swiped row. */
function ignoreClickAfterDrag(): void {
  let startX = 0;
  addEventListener('mousedown', ({ clientX }) => (startX = clientX), { capture: true });
  addEventListener(
    'click',
    (event) => {
      if (event.detail > 0 && Math.abs(event.clientX - startX) > MAX_CLICK_TRAVEL_PX) event.stopPropagation();
    },
    { capture: true },
  );
}

export function framePreview(): void {
  ignoreClickAfterDrag();
  const style = document.createElement('style');
  style.textContent = PREVIEW_CSS;
  document.head.append(style);
}
