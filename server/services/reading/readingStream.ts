import type { Block } from "@/contract/blocks";
import { plainText } from "@/contract/plainText";
import type { Quote, Reading, Warning } from "@/contract/results";
import { FormulaReader } from "@/server/services/math/formulaReader";
import { type BlockOptions, BlockWriter } from "./blockWriter";
import type { Item } from "./drafts";
import { Scanner } from "./scan/scanner";
import type { Token } from "./scan/tokens";
import { Structure } from "./structure";

interface ReadingOptions extends BlockOptions {
  signal?: AbortSignal;
  onWarning?: (warning: Warning) => void;
}

/** The whole pipeline: text to tokens, tokens to sentences and tables, and those to blocks with math in words. */
export class ReadingStream {
  private readonly scanner = new Scanner((token) => this.accept(token));
  private readonly structure: Structure;
  private readonly formulas: FormulaReader;
  private readonly writer: BlockWriter;
  private readonly warnings = new Set<Warning>();
  private readonly quotes: Quote[] = [];
  /** Keeps sentences in order while some wait for their formulas' words. */
  private written = Promise.resolve();

  constructor(private readonly options: ReadingOptions) {
    this.formulas = new FormulaReader(options.language, options.signal);
    this.writer = new BlockWriter(options, this.formulas);
    this.structure = new Structure(options.language, (item) => this.enqueue(item));
  }

  push(text: string): void {
    this.scanner.push(text);
  }

  async end(): Promise<Reading> {
    const blocks = await this.flush();
    await this.formulas.finish();
    const { warnings, quotes } = this;
    return {
      text: plainText(blocks),
      blocks,
      ...(warnings.size > 0 && { warnings: [...warnings] }),
      ...(quotes.length > 0 && { quotes }),
    };
  }

  /** For text that broke off: sends the chunks of what came, and makes no result. */
  async abandon(): Promise<void> {
    await this.flush();
    this.formulas.cancel();
  }

  private async flush(): Promise<Block[]> {
    this.scanner.end();
    this.structure.end();
    await this.written;
    return this.writer.end();
  }

  private accept(token: Token): void {
    if (token.kind === "quote") this.quotes.push(token.quote);
    else if (token.kind !== "warning") this.structure.accept(token);
    else if (!this.warnings.has(token.warning)) {
      this.warnings.add(token.warning);
      this.options.onWarning?.(token.warning);
    }
  }

  private enqueue(item: Item): void {
    this.written = this.written.then(() => this.writer.add(item));
    // A failure is thrown by `end`. Until then it must not count as unhandled.
    this.written.catch(() => this.formulas.cancel());
  }
}
