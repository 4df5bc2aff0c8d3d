/**
 * Runs in the page. It drives the virtual screen reader as a phone's is driven: a swipe passes over containers and
 * a control's own text, stays inside a dialog, stops at the screen's edge, and starts from where the app put the focus.
 */
export async function installSwiping({ source, appearMs }) {
  const { Virtual } = await import(URL.createObjectURL(new Blob([source], { type: "text/javascript" })));
  const ROLES = ["button", "heading", "img", "link", "progressbar", "slider", "timer"];
  const ONE_STOP = `input, textarea, img, ${ROLES.map((role) => `[role=${role}]`)}`;
  const landings = [];
  let cursor = null;

  function stopOf(node) {
    const element = node instanceof Element ? node : node.parentElement;
    if (element.closest("[role=log]")) return null;
    // Every control of the app has a description, which is empty for a paragraph.
    const holder = element.closest("[aria-description]") ?? element.closest(ONE_STOP);
    return holder ?? (node === element ? null : element.closest(":not(span)"));
  }

  async function within(container, work) {
    const reader = new Virtual();
    await reader.start({ container });
    return work(reader).finally(() => reader.stop());
  }

  const stops = () => {
    const screen = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
    return within(screen, async (reader) => {
      const found = new Set();
      for (await reader.next(); reader.activeNode !== screen; await reader.next()) {
        found.add(stopOf(reader.activeNode));
      }
      return [...found].filter(Boolean);
    });
  };

  async function phraseOf(stop) {
    if (stop.matches("[role], [aria-label], input, textarea, img")) {
      return within(stop, (reader) => reader.lastSpokenPhrase());
    }
    return stop.querySelector("[role=img]")?.ariaLabel ?? stop.innerText.replace(/\s+/g, " ").trim();
  }

  function land(stop) {
    if (!stop || stop === cursor) return null;
    cursor = stop;
    const text = phraseOf(stop);
    landings.push({ text, at: performance.now() });
    return text;
  }

  /** The screen's stops. If the cursor's own has gone, it goes to the first. */
  async function survey() {
    const all = await stops();
    if (!all.includes(cursor)) await land(all[0]);
    return all;
  }

  /** Timers run in order, so however slow the machine, this one ends after any that the app has set to move the focus. */
  async function settle() {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
    await new Promise((resolve) => setTimeout(resolve, appearMs));
  }

  async function perform(gesture) {
    await survey();
    await within(cursor, gesture);
    await settle();
  }

  document.addEventListener("focusin", ({ target }) => land(stopOf(target)));
  await settle();
  await land(stopOf(document.activeElement));

  window.swiping = {
    async swipe(direction) {
      const all = await survey();
      return land(all[all.indexOf(cursor) + (direction === "next" ? 1 : -1)]);
    },
    activate: () => perform((reader) => reader.act()),
    type: (text) => perform((reader) => reader.type(text)),
    current: () => survey().then(() => phraseOf(cursor)),
    // A cursor that has lost its stop falls to the first, which must not pass for the app's doing.
    focused: () => (cursor?.contains(document.activeElement) ? phraseOf(cursor) : "nothing"),
    transcript() {
      const announced = window.deskRobin.heard.filter(({ by }) => by === "screenReader");
      return Promise.all([...landings, ...announced].sort((a, b) => a.at - b.at).map(({ text }) => text));
    },
  };
}
