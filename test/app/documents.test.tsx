import { fireEvent, screen } from "@testing-library/react-native";
import { fakeDevice } from "@/test/fakes/device";
import { paragraph } from "@/test/fakes/relay";
import { expectLabelledControls, press, renderApp, step, type } from "@/test/support/renderApp";

async function imported(content = "%PDF") {
  const device = fakeDevice();
  device.documents.pick.mockResolvedValue({ uri: device.storage.offer(content), name: "Chapter 2.PDF" });
  const app = await renderApp(device);
  await press("Import");
  const send = (event, data) => step(() => app.relay.last.send(event, data));
  return {
    ...app,
    open: (pageCount, pages) => send("document", { pageCount, pages }),
    page: (number, more = {}) =>
      send("page", { number, text: "", blocks: [paragraph(`Words ${number}.`)], image: "AAAA", ...more }),
    end: (pageCount, more = {}) =>
      step(() => app.relay.last.done({ text: "", pages: [], pageCount, ...more })),
  };
}

test("page 1 is read while the rest arrive, and a failed page is named and retried alone", async () => {
  const { relay, speaker, open, page, end } = await imported();
  await open(3, [1, 2, 3]);
  await step(() => relay.last.stream([paragraph("Words 1.")]));
  expect(speaker.texts()).toEqual(["Words 1."]);
  await page(3);
  await step(() => relay.last.send("progress", { done: 1, total: 3 }));
  expect(screen.getByRole("progressbar", { name: "Reading the document…" })).toHaveAccessibilityValue({
    now: 33,
  });
  await page(1);
  await page(2, { blocks: [], error: { error: "timeout" } });
  await end(3);
  await step(() => speaker.finish());
  expect(speaker.texts()).toEqual([
    "Words 1.",
    "Page 2",
    "This page has not been read.",
    "Page 3",
    "Words 3.",
  ]);
  expect(screen.getByText("Pages that could not be read: 2. Go to one to retry it.")).toBeTruthy();

  await press("Page 3 of 3");
  await press("Page 2, Failed");
  expectLabelledControls();
  await press("Retry");
  expect(relay.last.request.pages).toBe("2");
  await page(2);
  await end(3);
  await press("Back");
  expect(screen.getByRole("button", { name: /^Chapter 2, .*3 pages, Described$/ })).toBeTruthy();
});

test("after a dropped connection, only the pages that did not come are asked for", async () => {
  const { relay, open, page } = await imported();
  await open(5, [1, 2, 3, 4, 5]);
  await page(1);
  await page(3);
  await step(() => relay.last.drop());
  await press("Retry");
  expect(relay.last.request.pages).toBe("2,4-5");
});

test("a long file says what it costs, takes a range, and continues after a pause", async () => {
  const { relay, speaker, open, page, end } = await imported();
  expect(relay.last.request.maxRequests).toBe(30);
  await end(300, { requestsNeeded: 300 });
  expect(speaker.texts()).toEqual([expect.stringMatching(/up to 300\. Requests left today: 200/)]);
  expectLabelledControls();
  await type("Pages to read", "290-310");
  await press("Read these pages");
  expect(screen.getByText("Type pages between 1 and 300, such as 1-2.")).toBeTruthy();

  await type("Pages to read", "10 – 12");
  await press("Read these pages");
  expect(relay.last.request).toEqual({ language: "en", pages: "10-12" });
  await open(300, [10, 11, 12]);
  await page(10);
  await end(300, { paused: true });
  expect(screen.getByText(/Reading is paused, to keep 20/)).toBeTruthy();
  await press("Continue");
  expect(relay.last.request.pages).toBe("11-12");
});

test("a locked PDF asks for its password, which is never stored", async () => {
  const { relay, device } = await imported();
  await step(() => relay.last.close(422, { error: "password_required" }));
  expectLabelledControls();
  await type("Password", " open sesame");
  await press("Unlock");
  expect(relay.last.request.password).toBe(" open sesame");
  await step(() => relay.last.close(422, { error: "password_required", reason: "wrong_password" }));
  expect(screen.getByText("That password did not open the PDF. Try again.")).toBeTruthy();
  expect([...device.storage.keys.values(), ...device.storage.files.values()].join()).not.toContain("sesame");
});

test("an oversize file is refused before anything is sent or kept", async () => {
  const { relay, speaker, device } = await imported(Buffer.alloc(50 * 1024 * 1024 + 1));
  expect(speaker.texts()).toEqual([expect.stringContaining("too large")]);
  expect([relay.calls.length, device.storage.files.size]).toEqual([0, 0]);
});

test("a question stays with the page on which it was begun", async () => {
  const { relay, speaker, open, page, end } = await imported();
  await open(2, [1, 2]);
  for (const number of [1, 2]) await page(number);
  await end(2);
  await step(() => fireEvent(screen.getByLabelText("Question"), "focus"));
  await step(() => speaker.finish());
  await type("Question", "Why?");
  await press("Send");
  expect(relay.last.request.description).toBe("Words 1.");
});

test("a document with failed pages is not called ready, and they can be read again together", async () => {
  const { relay, speaker, open, page, end } = await imported();
  await open(3, [1, 2, 3]);
  await press("Back");
  await page(1);
  for (const number of [2, 3]) await page(number, { blocks: [], error: { error: "timeout" } });
  await end(3);
  expect(speaker.texts()).toEqual(["Chapter 2: Waiting for you"]);
  await press(/^Chapter 2,/);
  await press("More");
  await press("Read more pages");
  await press("Read these pages");
  expect(relay.last.request.pages).toBe("2-3");
});

test("the reader says that the next page waits for a connection, and ends", async () => {
  const { device, relay, speaker } = await renderApp();
  device.pictures.pick.mockResolvedValue(
    ["picture 1", "picture 2"].map((photo) => device.storage.offer(photo)),
  );
  await press("Gallery");
  await step(() => relay.calls[0].answer([paragraph("Words 1.")]));
  await step(() => device.conditions.setState({ online: false }));
  await step(() => relay.last.drop());
  await step(() => speaker.finish());
  expect(speaker.texts().slice(0, 3)).toEqual(["Words 1.", "Page 2", "No connection. Will read when online"]);
  expect(screen.getByRole("button", { name: "Play" })).toBeTruthy();
});

test("a lone page that fails is announced, and so is a Retry that fails again", async () => {
  const { screenReader, speaker, open, page, end } = await imported();
  const fail = async () => {
    await open(1, [1]);
    await page(1, { blocks: [], error: { error: "timeout" } });
    await end(1);
  };
  await fail();
  expect(screenReader.announced.at(-1)).toBe("Pages that could not be read: 1. Go to one to retry it.");
  await press("Retry");
  await fail();
  expect(speaker.texts()).toEqual(["The answer took too long. Try again."]);
  await step(() => speaker.finish());
  expect(screenReader.announced).not.toContain("Pages ready");
});
