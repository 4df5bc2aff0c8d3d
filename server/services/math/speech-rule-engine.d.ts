// The package names no types for its main entry. These cover the documented calls that the relay makes.
declare module "speech-rule-engine" {
  export interface EnrichedElement {
    tagName: string;
    childNodes: ArrayLike<EnrichedElement>;
    textContent: string | null;
    getAttribute(name: string): string | null;
    getElementsByTagName(name: string): ArrayLike<EnrichedElement>;
  }
  export function setupEngine(options: Record<string, string>): Promise<unknown>;
  export function engineReady(): Promise<unknown>;
  export function toSpeech(mathml: string): string;
  export function toEnriched(mathml: string): EnrichedElement;
}
