import { screen } from "@testing-library/react-native";
import { backupOf, launchSample, sampleStorage } from "@/test/support/library";
import {
  control,
  expectLabelledControls,
  press,
  renderApp,
  step,
  type,
  wait,
} from "@/test/support/renderApp";

const listening = (options = {}) => renderApp({ conditions: { screenReader: true }, ...options });
const withSample = (sizes = {}) => listening({ storage: sampleStorage(sizes) });
const rows = (name) => screen.queryAllByRole("button", { name }).map((row) => row.props.accessibilityLabel);

async function name(text) {
  await type("Name", text);
  await press("Save");
}

async function searchFor(query) {
  await type("Words to find", query);
  await wait(300);
}

test("an item is renamed, and a name that will not do or cannot be saved stays in its field", async () => {
  const { screenReader, device } = await withSample();
  await press(/^Worksheet 1/);
  await press("More");
  await press("Rename");
  await name("x".repeat(81));
  expect(screenReader.announced.at(-1)).toBe("Type a name of 1 to 80 characters.");
  expectLabelledControls();

  void device.storage.sabotage(1, "fail");
  await name("Osmosis");
  expect(screenReader.announced.at(-1)).toMatch("could not be saved");
  await press("Save");
  expect(screenReader.announced.at(-1)).toBe("Renamed to Osmosis");
  expect(screen.getByRole("heading", { name: "Osmosis" })).toBeTruthy();
});

test("a list says nothing of courses until the student makes one", async () => {
  const { screenReader } = await listening();
  await press("Capture");
  await press("Back");
  expect(rows(/course/i)).toEqual([]);

  await press(/^Captured page/);
  await press("More");
  await press("Move to a course");
  expectLabelledControls();
  await press("New Course");
  await name("Algebra");
  expect(screenReader.announced.at(-1)).toBe("Moved to Algebra");
  await press("Back");
  await press("All courses");
  await press("Edit courses");
  await press("New Course");
  await name("algebra");
  expect(rows(/^algebra,/i)).toEqual(["Algebra, 1 item"]);
});

test("the lists show the selected course, a new item joins it, and deleting it keeps its items", async () => {
  const { screenReader } = await withSample();
  await press("All courses");
  expectLabelledControls();
  await press("Cell biology", "radio");
  expect(screenReader.announced.at(-1)).toBe("Showing Cell biology. New items will join it.");
  await press("Capture");
  await press("Back");
  const listed = () => rows(/^(Worksheet|Captured)/).map((label) => label.split(",")[0]);
  expect(listed()).toEqual(["Captured page", "Worksheet 1"]);

  await press("Course: Cell biology");
  await press("Edit courses");
  await press("Cell biology, 4 items, The lists show this course");
  expectLabelledControls();
  await press("Delete");
  await press("Delete");
  await press("Back");
  expect(listed()).toEqual(["Captured page", "Worksheet 2", "Worksheet 1"]);
});

test("a search announces its count, and a result opens the reader at its sentence", async () => {
  const { screenReader } = await withSample({ lectures: 0, chats: 0 });
  await press("Search");
  expectLabelledControls();
  await searchFor("zebra");
  expect(screenReader.announced).toEqual(["No results. Try fewer words, or another spelling."]);
  await searchFor("WÓRKSHEET");
  expect(screenReader.announced.slice(1)).toEqual(["2 results"]);

  await searchFor("enzyme");
  expect(rows(/Worksheet 2, Page/)).toHaveLength(3);
  await press(rows(/more results here/)[0]);
  expectLabelledControls();
  const [label] = rows(/enzyme.*, Worksheet 2, Page 3$/);
  await press(label);
  expect(control("Page 3 of 4")).toBeTruthy();
  expect(screen.getByTestId("current-sentence")).toHaveTextContent(`${label.split(", Worksheet")[0]}.`);
});

test("results open a summary, a chat and a transcript at the sentence, with the audio cued", async () => {
  await withSample({ captures: 0, lectures: 1 });
  await press("Search");
  await searchFor("the");
  for (const more of rows(/more results? here/)) await press(more);
  for (const where of [/, Lecture 1, Summary$/, /, Explain .*, Answer$/, /, Lecture 1, At (\d\d) seconds$/]) {
    const [label] = rows(where);
    await press(label);
    expect(screen.getByTestId("current-sentence")).toHaveTextContent(label.replace(where, "."));
    const [, seconds] = where.exec(label);
    if (seconds)
      expect(screen.getAllByText(`0:${seconds}`, { includeHiddenElements: true }).length).toBeGreaterThan(0);
    await press("Back");
  }
});

async function openStorage() {
  await press("Settings", "tab");
  await press(/^Storage and backup/);
}

test("Back Up shares one zip, and keeps the screen on until it is made or cancelled", async () => {
  const { device, screenReader } = await withSample();
  await openStorage();
  let answer;
  jest.spyOn(device.files, "freeBytes").mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await press("Back Up");
  await wait(1000);
  expect([screenReader.announced.at(-1), device.awake.size]).toEqual(["Backing up: 0%", 1]);
  expectLabelledControls();
  await press("Cancel");
  await step(() => answer(1e9));
  expect(screenReader.announced.at(-1)).toBe("Cancelled. Your library is unchanged.");
  expect(device.documents.share).not.toHaveBeenCalled();

  await press("Include lecture audio", "switch");
  await press("Back Up");
  expect(screenReader.announced.at(-1)).toMatch("The backup is ready: 0.1 MB.");
  await press("Save or send");
  const shared = [expect.stringMatching(/\/desk-robin-backup-[\d-]{10}-no-audio\.zip$/), "application/zip"];
  expect(device.documents.share.mock.calls).toEqual([shared, shared]);
  expect(device.awake.size).toBe(0);
  expectLabelledControls();
});

test("Restore says why a file will not do, and how much a backup brought", async () => {
  const { zip } = await backupOf(await launchSample());
  const { device, screenReader } = await listening();
  await openStorage();
  for (const [content, message] of [
    ["%PDF-1.7", "This file is not a Desk Robin backup."],
    [zip, "9 items were restored."],
    [zip, "Your library already has everything in this backup."],
  ]) {
    device.documents.pick.mockResolvedValueOnce({
      uri: device.storage.offer(content),
      name: "backup (1).ZIP",
    });
    await press("Restore");
    expect(screenReader.announced.splice(0)).toEqual([message]);
    expect(screen.getByText(message)).toBeTruthy();
  }
  expect(screen.getAllByText("0.1 MB")).toHaveLength(4);
  expectLabelledControls();
});

test("the audio of a chosen lecture is removed, and its text stays", async () => {
  const { device, screenReader } = await withSample();
  const count = (end) => [...device.storage.files.keys()].filter((path) => path.endsWith(end)).length;
  const texts = count(".json");
  await openStorage();
  await press("Remove lecture audio");
  await press(/^Lecture 1/, "checkbox");
  expectLabelledControls();
  await press("Remove 0.1 MB");
  expect(screen.getByText("Remove the audio of 1 lecture?")).toBeTruthy();
  await press("Remove 0.1 MB");
  expect(screenReader.announced.at(-1)).toBe("Audio removed. Space freed: 0.1 MB.");
  expect([count(".wav"), count(".json")]).toEqual([1, texts]);
});
