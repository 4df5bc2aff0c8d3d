import { chunkAt, plainText } from "@/contract/plainText";
import { ROUTES } from "@/contract/routes";

export const paragraph = (...sentences) => ({
  type: "paragraph",
  sentences: sentences.map((text) => ({ text })),
});
export const heading = (text, level = 2) => ({ type: "heading", level, sentences: [{ text }] });

/** One request, which stays open until the test answers it. */
class Call {
  open = true;
  streamed = 0;

  constructor(
    private post,
    private resolve,
    private reject,
  ) {
    const { json, fields, file } = post.body;
    this.route = Object.keys(ROUTES).find((name) => post.url.endsWith(ROUTES[name].path));
    this.headers = post.headers;
    this.file = file;
    // A request that the real relay would refuse fails here too.
    this.request = ROUTES[this.route].request.parse(
      json ?? { ...fields, history: fields.history && JSON.parse(fields.history) },
    );
    post.signal.addEventListener("abort", () => {
      this.aborted = this.open;
      this.drop();
    });
  }

  upload(fraction) {
    this.post.onUpload(fraction);
  }

  send(event, data) {
    if (this.open) this.post.onText(`${event ? `event: ${event}\n` : ""}data: ${JSON.stringify(data)}\n\n`);
  }

  keepAlive() {
    this.post.onText(": alive\n\n");
  }

  /** Streams the sentences of `blocks` that have not been sent yet, up to `count` in all. */
  stream(blocks, count = Infinity) {
    const chunks = blocks
      .flatMap((block, b) => block.sentences.map((_, s) => chunkAt(blocks, b, s)))
      .slice(0, count);
    for (const chunk of chunks.slice(this.streamed)) this.send(null, chunk);
    this.streamed = chunks.length;
  }

  answer(blocks, more = {}) {
    this.stream(blocks);
    this.done({ text: plainText(blocks), blocks, ...more });
  }

  done(result) {
    this.send("done", result);
    this.close();
  }

  /** An error inside the stream. */
  fail(body) {
    this.send("error", body);
    this.close();
  }

  close(status = 200, body = undefined, headers = {}) {
    this.open = false;
    this.resolve({ status, headers, text: JSON.stringify(body) ?? "" });
  }

  drop() {
    this.open = false;
    this.reject(new Error("Network Error"));
  }
}

/** The Transport, with the test in the relay's place. */
export class FakeRelay {
  calls = [];

  post(request) {
    return new Promise((resolve, reject) => this.calls.push(new Call(request, resolve, reject)));
  }

  get last() {
    return this.calls.at(-1);
  }

  get open() {
    return this.calls.filter((call) => call.open);
  }
}
