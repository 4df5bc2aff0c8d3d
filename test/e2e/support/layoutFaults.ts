/** Runs in the page. Lists the text and controls in front that are clipped or overlap, and a page with no room. */
export function layoutFaults() {
  const SLACK = 1.5;
  const LEAST_ROOM = 0.35;
  const faults = new Set();
  const front = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.getElementById("root");
  const screen = new DOMRect(0, 0, innerWidth, innerHeight);
  const boxOf = (element) => element.getBoundingClientRect();
  const styleOf = (element) => getComputedStyle(element);
  const scrolls = (overflow) => overflow === "auto" || overflow === "scroll";
  const isControl = (element) => element.hasAttribute("aria-description");
  const hasText = (element) =>
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
  const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const shown = [...front.querySelectorAll(":not([inert] *, svg *, span, textarea *)")].filter((element) =>
    element.checkVisibility(),
  );

  /** Where the lines really are, which may be outside their element. Text that is cut short on purpose is not. */
  function inkOf(element) {
    const { webkitLineClamp, lineHeight } = styleOf(element);
    if (isControl(element) || webkitLineClamp !== "none") return boxOf(element);
    const range = new Range();
    range.selectNodeContents(element);
    const lines = range.getBoundingClientRect();
    // A font's own height can be more than its line's, and a space at the end of a line hangs over the edge.
    const excess = Math.max(0, range.getClientRects()[0].height - parseFloat(lineHeight)) || 0;
    const { left, width } = boxOf(element);
    const spill = Math.max(0, element.scrollWidth - element.clientWidth);
    const start = styleOf(element).direction === "rtl" ? left - spill : left;
    return new DOMRect(start, lines.top + excess / 2, width + spill, lines.height - excess);
  }

  /** Follows a part out through what holds it. Along an axis that scrolls, it can always be brought into view. */
  function place(element) {
    const ink = inkOf(element);
    const part = { element, ink, layer: front };
    const free = { x: false, y: false };
    const within = (edge, what) => {
      const across = !free.x && (ink.left < edge.left - SLACK || ink.right > edge.right + SLACK);
      const down = !free.y && (ink.top < edge.top - SLACK || ink.bottom > edge.bottom + SLACK);
      if (across || down) faults.add(`${nameOf(element)} ${what}`);
    };
    for (let holder = element.parentElement; holder !== front; holder = holder.parentElement) {
      const { overflowX, overflowY, position, borderLeftWidth } = styleOf(holder);
      // What scrolls passes under what does not, and a row's swipe action lies behind the row.
      const behind = holder.ariaHidden === "true" && styleOf(holder.parentElement).position === "absolute";
      const apart = scrolls(overflowX) || scrolls(overflowY) || position === "sticky" || behind;
      if (apart && part.layer === front) part.layer = holder;
      free.x ||= scrolls(overflowX);
      free.y ||= scrolls(overflowY);
      if (overflowX !== "visible") within(boxOf(holder), "is clipped");
      else if (isControl(holder) || borderLeftWidth !== "0px")
        within(boxOf(holder), "spills out of its frame");
    }
    within(screen, "is off the screen");
    return part;
  }

  const parts = shown.filter((element) => isControl(element) || hasText(element)).map(place);
  parts.forEach((one, index) => {
    for (const other of parts.slice(index + 1)) {
      if (one.layer !== other.layer || one.element.contains(other.element)) continue;
      const across = Math.min(one.ink.right, other.ink.right) - Math.max(one.ink.left, other.ink.left);
      const down = Math.min(one.ink.bottom, other.ink.bottom) - Math.max(one.ink.top, other.ink.top);
      if (Math.min(across, down) > SLACK)
        faults.add(`${nameOf(one.element)} overlaps ${nameOf(other.element)}`);
    }
  });

  for (const element of shown) {
    const overflows = element.scrollHeight > element.clientHeight + SLACK;
    if (element.matches("textarea")) {
      if (overflows && !element.value) faults.add(`the placeholder of ${nameOf(element)} is clipped`);
    } else if (overflows && scrolls(styleOf(element).overflowY)) {
      const stuck = shown.find((inner) => element.contains(inner) && styleOf(inner).position === "sticky");
      const room = element.clientHeight - (stuck?.offsetHeight ?? 0);
      if (room < LEAST_ROOM * innerHeight) faults.add(`only ${room} pt is left for what scrolls`);
    }
  }
  return [...faults];
}
