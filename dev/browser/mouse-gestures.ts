/** Lets a mouse do in the preview what a finger does on a phone. */

const MAX_CLICK_DISTANCE_PX = 10;

/** A mouse drag ends in a click, unlike a finger's, and that click would close a swiped row. */
function ignoreClickAfterDrag(): void {
  let startX = 0;
  addEventListener('mousedown', ({ clientX }) => (startX = clientX), { capture: true });
  addEventListener(
    'click',
    (event) => {
      if (event.detail > 0 && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE_PX)
        event.stopPropagation();
    },
    { capture: true },
  );
}

function findHorizontalScroller(event: MouseEvent): Element | undefined {
  return event
    .composedPath()
    .filter((target) => target instanceof Element)
    .find((element) => getComputedStyle(element).overflowX === 'auto');
}

function scrollOnDrag(): void {
  addEventListener('mousemove', (event) => {
    const scroller = event.buttons === 1 && findHorizontalScroller(event);
    if (scroller) scroller.scrollLeft -= event.movementX;
  });
}

export function enableMouseGestures(): void {
  ignoreClickAfterDrag();
  scrollOnDrag();
}
