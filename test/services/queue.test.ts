import { requestJob } from "@/services/jobs/request";
import { requestsLeft } from "@/services/relay/usageCounter";
import { paragraph } from "@/test/fakes/relay";
import { answer, ask, capture, textsOf } from "@/test/support/actions";
import { launch, relaunch, settled } from "@/test/support/launch";

const TEXT = [paragraph("First.", "Second.")];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function after(action) {
  await action;
  await settled();
}

const set = (app, conditions) => after(app.device.conditions.setState(conditions));
const pass = (ms) => after(jest.advanceTimersByTimeAsync(ms));
const failureOf = async (app, item) => (await app.library.load(item)).jobs[0]?.failure?.error;

test("work made offline waits, survives a restart, and goes once however often the network reports", async () => {
  const first = await launch({ conditions: { online: false } });
  const item = await capture(first);
  const app = await relaunch(first, { conditions: { online: false } });
  expect([first.relay.calls, app.relay.calls]).toEqual([[], []]);
  await set(app, { online: true });
  await set(app, { online: true });
  expect(app.relay.calls).toHaveLength(1);
  expect(app.relay.last.headers["X-Install-Id"]).toBe(first.settings.state.getState().installId);
  await answer(app, TEXT);
  expect(await textsOf(app, item)).toEqual(["First. Second."]);
  expect((await relaunch(app)).relay.calls).toEqual([]);
});

test.each([
  [429, { error: "rate_limit" }, "Daily limit reached, try tomorrow"],
  [422, { error: "refused", message: "I can't help with that." }, "I can't help with that."],
  [500, undefined, "The AI service had a problem"],
  [429, undefined, "The service is busy"],
  [503, { error: "busy", retryAfter: 720 }, "The service is busy"],
  [415, { error: "unsupported_media", reason: "not_picture" }, "This file is not a picture"],
  [200, undefined, "The service cannot be reached"],
])("status %i with %j fails the item and says: %s", async (status, body, message) => {
  const app = await launch();
  const item = await capture(app);
  await after(app.relay.last.close(status, body));
  expect((await app.library.load(item)).status).toBe("failed");
  expect(app.speaker.texts()).toEqual([expect.stringContaining(message)]);
  expect(app.device.awake.size).toBe(0);
  expect((await relaunch(app)).relay.calls).toEqual([]);
});

test("60 s without text is a time-out, keep-alives aside, and what came is kept as incomplete", async () => {
  const app = await launch();
  const item = await capture(app);
  await pass(59_000);
  app.relay.last.stream(TEXT, 1);
  await pass(59_000);
  app.relay.last.keepAlive();
  expect(await failureOf(app, item)).toBeUndefined();
  await pass(1000);
  expect(await failureOf(app, item)).toBe("timeout");
  expect(app.relay.last.aborted).toBe(true);
  expect(await textsOf(app, item)).toEqual(["First."]);
});

test("a busy relay's Retry-After is honoured three times, and then the job fails", async () => {
  const app = await launch();
  const item = await capture(app);
  for (let tries = 1; tries <= 4; tries += 1) {
    await after(app.relay.last.close(503, { error: "busy", retryAfter: 5 }));
    await pass(4999);
    expect(app.relay.calls).toHaveLength(tries);
    await pass(1);
  }
  expect(app.relay.calls).toHaveLength(4);
  expect(await failureOf(app, item)).toBe("busy");
});

test("a request that the system suspends is not a failure, and goes again on return", async () => {
  const app = await launch();
  const item = await capture(app);
  expect(app.device.awake.size).toBe(1);
  await set(app, { foreground: false });
  await after(app.relay.last.drop());
  expect(app.relay.calls).toHaveLength(1);
  await set(app, { foreground: true });
  await answer(app, TEXT);
  expect((await app.library.load(item)).status).toBe("described");
  expect(app.speaker.texts()).toEqual([]);
});

test("pages that wait their turn go on while the phone is locked", async () => {
  const app = await launch();
  await capture(app, 5);
  await set(app, { foreground: false });
  expect(app.relay.calls).toHaveLength(3);
  await answer(app, TEXT);
  await answer(app, TEXT);
  expect(app.relay.calls).toHaveLength(5);
});

test("deleting cancels the request, and a late answer brings nothing back", async () => {
  const app = await launch();
  const item = await capture(app);
  const removed = app.library.remove(item);
  app.relay.last.answer(TEXT);
  await after(removed);
  expect([...app.storage.files.keys()]).toEqual([]);
  expect(app.device.screenReader.announced).toEqual([]);
});

test("a dropped chat keeps what came, and a double tap on Retry asks once without repeating the question", async () => {
  const app = await launch();
  const chat = await ask(app, "Why?");
  app.relay.last.stream(TEXT, 1);
  await after(app.relay.last.drop());
  expect(await textsOf(app, chat)).toEqual(["First."]);
  await after(Promise.all([requestJob(app, chat, "chat", "0"), requestJob(app, chat, "chat", "0")]));
  expect(app.relay.calls).toHaveLength(2);
  expect(app.relay.last.request.messages).toEqual([{ role: "user", text: "Why?" }]);
  await answer(app, TEXT);
  expect(await textsOf(app, chat)).toEqual(["First. Second."]);
});

test("a retry that fails keeps the whole answer that was there", async () => {
  const app = await launch();
  const chat = await ask(app, "Why?");
  await answer(app, TEXT);
  await after(requestJob(app, chat, "chat", "0"));
  app.relay.last.stream([paragraph("Another.")]);
  await after(app.relay.last.fail({ error: "provider_failed" }));
  expect(await textsOf(app, chat)).toEqual(["First. Second."]);
});

test("a retry that fails sooner keeps the longer part that was there", async () => {
  const app = await launch();
  const chat = await ask(app, "Why?");
  for (const sentences of [2, 1]) {
    app.relay.last.stream(TEXT, sentences);
    await after(app.relay.last.drop());
    await after(requestJob(app, chat, "chat", "0"));
  }
  expect(await textsOf(app, chat)).toEqual(["First. Second."]);
});

test("a chat sends its last 20 messages, in the answer language", async () => {
  const app = await launch({ settings: { answerLanguage: "fr" } });
  const id = crypto.randomUUID();
  for (let turn = 1; turn <= 13; turn += 1) {
    await ask(app, `Q${turn}`, id);
    await answer(app, [paragraph(`A${turn}`)]);
  }
  const { messages, language, material } = app.relay.last.request;
  expect(messages).toHaveLength(20);
  expect([messages[0].text, messages[19].text, language, material]).toEqual(["A3", "Q13", "fr", undefined]);
});

test("an answer that cannot be saved is reported, is not asked for in a loop, and can be retried", async () => {
  const app = await launch();
  const chat = await ask(app, "Why?");
  void app.storage.sabotage(1, "full");
  await answer(app, TEXT);
  expect(app.speaker.texts()).toEqual([expect.stringContaining("storage may be full")]);
  expect(app.relay.calls).toHaveLength(1);
  app.storage.trap = null;
  await after(requestJob(app, chat, "chat", "0"));
  await answer(app, TEXT);
  expect(await textsOf(app, chat)).toEqual(["First. Second."]);
});

test("the usage counter mirrors the relay's figure, across a restart, until the UTC day ends", async () => {
  jest.setSystemTime(new Date("2027-01-07T23:00:00Z"));
  const resetsAt = "2027-01-08T00:00:00.000Z";
  const app = await launch();
  await ask(app, "Why?");
  app.relay.last.send("usage", { left: 150, resetsAt });
  await answer(app, TEXT);
  const again = await relaunch(app);
  expect(again.usage.state.getState()).toEqual({ date: "2027-01-07", aiRequests: 50 });
  await ask(again, "And?");
  await after(
    again.relay.last.close(
      429,
      { error: "rate_limit" },
      { "x-requests-left": "0", "x-requests-reset": resetsAt },
    ),
  );
  expect(requestsLeft(again.usage.state.getState())).toBe(0);
  jest.setSystemTime(new Date(resetsAt));
  expect(requestsLeft(again.usage.state.getState())).toBe(200);
});

test("an answer that was cut off does not replace a whole one", async () => {
  const app = await launch();
  const chat = await ask(app, "Why?");
  await answer(app, TEXT);
  await after(requestJob(app, chat, "chat", "0"));
  await answer(app, [paragraph("Because, as I was about to")], { truncated: true });
  expect([await textsOf(app, chat), await failureOf(app, chat)]).toEqual([
    ["First. Second."],
    "less_complete",
  ]);
});

test("a proxy's Retry-After is honoured, and a wait until tomorrow is told as one", async () => {
  const app = await launch();
  await ask(app, "Why?");
  await after(app.relay.last.close(503, undefined, { "retry-after": "2" }));
  await pass(2000);
  await after(app.relay.calls[1].close(503, { error: "busy", retryAfter: 50_000 }));
  expect(app.failures).toEqual(["Why?: The service has reached its limit for today. Try tomorrow."]);
});

test("a question sets off before the screens are told to draw it", async () => {
  const app = await launch();
  const requestsWhenTold = [];
  app.library.catalog.watch(() => requestsWhenTold.push(app.relay.calls.length));
  await ask(app, "Why?");
  await pass(0);
  expect(requestsWhenTold).toEqual([1]);
});
