import type { Phrase } from "@/contract/blocks";
import type { Core } from "@/services/core";
import { startOf, type Section } from "@/utils/sections";
import type { Reader } from "./reader";
import { scriptAt } from "./script";

interface Watch {
  /** Who is reading it out, once its first sentence has come. */
  by?: "voice" | "screenReader" | "nobody";
  /** That sentence. If it is gone after a failure, an earlier answer has come back in its place. */
  opening?: Phrase;
  /** The warnings that have been spoken. */
  told: Set<string>;
}

/** Speaks text as it arrives: by the app's voice if auto-read is on, and otherwise through the screen reader. */
export class Arrivals {
  attended = false;
  private readonly watches = new Map<string, Watch>();

  constructor(
    private readonly core: Core,
    private readonly reader: Reader,
  ) {}

  notice(sections: readonly Section[]): void {
    for (const section of sections) {
      const { id, phase } = section;
      const watch = this.watches.get(id);
      if (phase === "awaited" || phase === "failed") {
        const withdrawn = watch?.opening && watch.opening !== section.blocks[0]?.sentences[0];
        if (withdrawn && this.reader.state.getState().place?.section === id) this.reader.cue(null);
        if (phase === "failed") this.watches.delete(id);
        else this.watches.set(id, { told: new Set() });
      } else if (phase === "growing") {
        this.watches.set(id, this.speak(section, watch ?? { told: new Set() }));
      } else if (phase === "settled" && watch) {
        this.finish(section, this.speak(section, watch));
        this.watches.delete(id);
      }
    }
  }

  private speak(section: Section, watch: Watch): Watch {
    const begins = !watch.by && section.blocks.length > 0;
    const by = watch.by ?? this.listener(section);
    // The voice says the warnings itself as it begins, so until then they wait.
    const deferred = by === "voice" && !watch.by && (begins || section.phase === "growing");
    for (const warning of deferred && !begins ? [] : section.warnings) {
      if (!deferred && !watch.told.has(warning) && by !== "nobody" && this.attended)
        this.core.narrator.say(warning);
      watch.told.add(warning);
    }
    if (!begins) return watch;

    const { place, playing } = this.reader.state.getState();
    if (by === "voice") this.reader.play(startOf(section.id), { asked: false });
    // The student was listening to the text that this one replaces.
    else if (playing && place?.section === section.id) this.reader.cue(null);
    if (by === "screenReader") this.core.narrator.announce(wording(this.core.t, section, 1)[0] ?? "");
    return { ...watch, by, opening: section.blocks[0]?.sentences[0] };
  }

  private listener({ id, hidden }: Section): Watch["by"] {
    const { place, playing } = this.reader.state.getState();
    if (playing && place?.section === id && place.block + place.sentence === 0) return "voice";
    if (!this.attended || hidden) return "nobody";
    return this.core.settings.state.getState().autoRead && !this.core.narrator.recording
      ? "voice"
      : "screenReader";
  }

  private finish(section: Section, { by }: Watch): void {
    if (by !== "screenReader" || !this.attended) return;
    const rest = [...wording(this.core.t, section).slice(1), ...section.notes].join("\n");
    if (rest) this.core.narrator.announce(rest);
  }
}

/** What the voice would say at each sentence of the first `blockCount` blocks. */
const wording = (t: Core["t"], section: Section, blockCount?: number) =>
  section.blocks.slice(0, blockCount).flatMap(({ sentences }, block) =>
    sentences.map((_, sentence) =>
      scriptAt(t, { ...section, warnings: [] }, { section: section.id, block, sentence })
        .map(({ text }) => text)
        .join(" "),
    ),
  );
