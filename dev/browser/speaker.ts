import type { Speaker, Utterance } from "@/services/device/voice";
import { observed } from "./observed";

/** The browser's voices, or, where it has none, silence that takes `msPerCharacter` as speech would. */
export function createBrowserSpeaker(msPerCharacter: number): Speaker {
  let queue: Utterance[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function begin(utterance: Utterance) {
    const { text, rate, language, voice } = utterance;
    observed.heard.push({ by: "voice", text, rate, language, at: performance.now() });
    const end = () => {
      if (queue[0] !== utterance) return;
      queue.shift();
      if (queue[0]) begin(queue[0]);
      utterance.onEnd("done");
    };
    const keepSilent = () => {
      if (queue[0] === utterance) timer = setTimeout(end, (text.length * msPerCharacter) / rate);
    };
    const voices = speechSynthesis.getVoices();
    if (voices.length === 0) return keepSilent();
    const spoken = new SpeechSynthesisUtterance(text);
    spoken.voice = voices.find(({ voiceURI }) => voiceURI === voice) ?? null;
    // A browser refuses to speak until the page has been touched.
    speechSynthesis.speak(Object.assign(spoken, { rate, lang: language, onend: end, onerror: keepSilent }));
  }

  return {
    speak(utterance) {
      if (queue.push(utterance) === 1) begin(utterance);
    },
    stop() {
      queue = [];
      clearTimeout(timer);
      speechSynthesis.cancel();
    },
    async voices() {
      if (speechSynthesis.getVoices().length === 0) {
        await new Promise((resolve) =>
          speechSynthesis.addEventListener("voiceschanged", resolve, { once: true }),
        );
      }
      return speechSynthesis
        .getVoices()
        .map(({ voiceURI, name, lang }) => ({ id: voiceURI, name, language: lang }));
    },
  };
}
