import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { paragraph } from "@/test/fakes/relay";
import {
  chooseAction,
  control,
  expectLabelledControls,
  press,
  renderApp,
  step,
  type,
  wait,
} from "@/test/support/renderApp";

const ANSWER = [paragraph("Plants use light.", "They make sugar."), paragraph("Oxygen is left over.")];

async function newChat(options?) {
  const app = await renderApp(options);
  await press("Chat", "tab");
  expectLabelledControls();
  await press("New Chat");
  return app;
}

async function send(question) {
  await type("Ask a study question", question);
  await press("Send");
}

test("a chat with no message leaves nothing behind but its draft", async () => {
  const { device } = await newChat();
  await press("Back");
  expect([...device.storage.keys.keys(), ...device.storage.files.keys()]).toEqual(["settings"]);
  await press("New Chat");
  await type("Ask a study question", "Half a thou");
  await press("Back");
  expect(screen.getByText(/No chats yet/)).toBeTruthy();
  await press("New Chat");
  expect(screen.getByDisplayValue("Half a thou")).toBeTruthy();
});

test("the title is the first question's first 40 characters, and the screen reader's action deletes the chat", async () => {
  const { relay, device } = await newChat();
  await send("Explain photosynthesis as if I had never heard of plants");
  await step(() => relay.last.answer(ANSWER));
  expectLabelledControls();
  await press("Copy");
  expect(device.system.copy).toHaveBeenCalledWith(
    "Plants use light. They make sugar.\n\nOxygen is left over.",
  );
  await press("Back");
  await chooseAction(control(/^Explain photosynthesis as if I had never, Today/), "Delete");
  await press("Delete");
  expect([...device.storage.keys.keys(), ...device.storage.files.keys()]).toEqual(["settings"]);
});

test("Stop keeps what came, marks it incomplete and falls silent, and Retry answers in the same place", async () => {
  const { relay, speaker } = await newChat();
  await send("Why?");
  await step(() => relay.last.stream(ANSWER, 1));
  expectLabelledControls();
  await press("Stop answering");
  expect([relay.last.aborted, speaker.queue]).toEqual([true, []]);
  expect(screen.getByText("Plants use light.")).toBeTruthy();
  expect(screen.getByText("This text is incomplete.")).toBeTruthy();

  await press("Retry");
  await step(() => relay.last.answer(ANSWER));
  expect(screen.getAllByText("You")).toHaveLength(1);
  expect(screen.queryByText("This text is incomplete.")).toBeNull();
});

test("an answer goes on arriving while the student is elsewhere, with a short notice only", async () => {
  const { relay, speaker, screenReader } = await newChat();
  await send("Why?");
  await press("Back");
  await step(() => relay.last.answer(ANSWER));
  expect(speaker.spoken).toEqual([]);
  expect(screenReader.announced).toEqual(["Answering…", "Why?: Answer ready"]);
  await press(/^Why\?, Today/);
  expect(screen.getByText("Oxygen is left over.")).toBeTruthy();
});

test("streaming moves no focus, replaces no paragraph and makes few announcements", async () => {
  const { relay, screenReader } = await newChat({
    settings: { autoRead: false },
    conditions: { screenReader: true },
  });
  await wait(1000);
  const moves = screenReader.focused.length;
  await send("Why?");
  for (const count of [1, 2, 3]) await step(() => relay.last.stream(ANSWER, count));
  const first = screen.getByLabelText("Plants use light. They make sugar.");
  await step(() => relay.last.answer(ANSWER));
  await wait(1000);
  expect(screen.getByLabelText("Plants use light. They make sugar.") === first).toBe(true);
  expect(screenReader.focused).toHaveLength(moves);
  expect(screenReader.announced).toEqual([
    "Answering…",
    "Plants use light.",
    "Answer ready",
    "They make sugar.\nOxygen is left over.",
  ]);
});

test("a long chat opens on its last turns, and shows earlier ones when asked", async () => {
  const { relay } = await newChat({ settings: { autoRead: false } });
  for (let turn = 1; turn <= 7; turn += 1) {
    await send(`Question ${turn}`);
    await step(() => relay.last.answer([paragraph(`Answer ${turn}.`)]));
  }
  await press("Back");
  await press(/^Question 1, Today/);
  expect(screen.getAllByText(/^Answer \d/)).toHaveLength(3);
  await press("Earlier messages");
  expect(screen.getAllByText(/^Answer \d/)).toHaveLength(7);
});

test("a double tap on New Chat opens one chat, and what is typed straight after Send stays", async () => {
  await renderApp();
  await press("Chat", "tab");
  const button = control("New Chat");
  await step(() => [1, 2].forEach(() => fireEvent.press(button)));
  await type("Ask a study question", "Why?");
  await step(() => {
    fireEvent.press(control("Send"));
    fireEvent.changeText(screen.getByLabelText("Ask a study question"), "Why?And");
  });
  expect(screen.getByRole("heading", { name: "Why?" })).toBeTruthy();
  expect(screen.getByDisplayValue("And")).toBeTruthy();
});

test("the list marks a chat whose last answer failed", async () => {
  const { relay } = await newChat();
  await send("Why?");
  await press("Back");
  await step(() => relay.last.close(502));
  expect(control(/^Why\?,.*Failed/)).toBeTruthy();
});

if (Platform.OS === "android") {
  test("TalkBack, which cannot select a paragraph, can copy it", async () => {
    const { relay, device } = await newChat({ conditions: { screenReader: true } });
    await send("Why?");
    await step(() => relay.last.answer(ANSWER));
    await chooseAction(screen.getByLabelText("Oxygen is left over."), "Copy");
    expect(device.system.copy).toHaveBeenCalledWith("Oxygen is left over.");
  });
}
