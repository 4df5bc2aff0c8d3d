import { printedPage } from "@/test/e2e/support/printedPage";

// Each leg starts on a tab.

export async function firstRun({ press, open, back, stop }) {
  await stop("tutorial", "tutorial.welcome");
  await press("tutorial.next");
  await stop("tutorial, page 2", "tutorial.pages.Vision.main");
  await press("tutorial.skip");
  await stop("camera denied", "vision.denied");
  await press("tabs.Audio");
  await stop("no recordings", "recordings.empty");
  await press("recorder.record");
  await stop("microphone denied", "recorder.refusals.microphone");
  await press("tabs.Chat");
  await stop("no chats", "chat.empty");
  await press("tabs.Settings");
  await open("settings.courses");
  await stop("no courses", "courses.empty");
  await back();
}

export async function vision({ student, t, control, row, press, open, back, more, stop, sheet }) {
  await stop("Vision", control("vision.torch"));
  const buffer = await printedPage().resize(300).linear(0.2, 0).jpeg().toBuffer();
  await student.choose(t("vision.gallery.label"), { name: "dark.jpg", mimeType: "image/jpeg", buffer });
  await sheet("dark photo", "vision.takeAnother");
  await open("Photosynthesis worksheet");
  await stop("capture", "warnings.cut_right");
  await press("reader.options", { unit: t("reader.units.sentence") });
  await sheet("reading options");
  await press("common.more");
  await sheet("More", "export.open");
  await sheet("export", "common.cancel");
  await more("courses.move");
  await sheet("move to a course", "common.cancel");
  await press("items.delete");
  await sheet("delete", "common.cancel");
  await press("capture.photo");
  await stop("photo", "photo.title");
  await back();
  await press("capture.retake");
  await stop("retake", control("vision.torch"));
  await back();
  await back();
  await open("Lab notes");
  await stop("several pages", "reader.incomplete");
  await more("pages.open");
  await stop("pages", row(t("capture.page", { number: 4 })));
  await press("pages.edit", { number: 2 });
  await sheet("change a page");
  await back();
  await back();
  for (const [title, name, sign] of [
    ["Torn page", "failed capture", "errors.timeout"],
    ["Locked exam", "locked PDF", "document.unlock"],
    ["Textbook", "long document", "document.read"],
  ]) {
    await open(title);
    await stop(name, sign);
    await back();
  }
}

export async function audio({ student, page, control, row, press, open, back, more, stop, sheet }) {
  await press("tabs.Audio");
  await stop("Audio", row("Statistics"));
  await press("courses.all");
  await sheet("course filter");
  await open("Cell biology, week 3");
  await stop("recording", "export.summary.medium");
  await press("player.bookmarks");
  await sheet("bookmarks");
  await more("transcript.again");
  await sheet("language of the lecture");
  await press("recordings.editTitle");
  await control("naming.field").fill("");
  await press("naming.save");
  await sheet("rename", "common.cancel");
  await sheet("discard", "deck.discard");
  await back();
  await open("Statistics");
  await stop("recording with gaps", "transcript.hasGaps");
  await back();
  await student.setOffline(true);
  await press("recorder.record");
  await stop("recording under way", "recorder.pause");
  await press("tabs.Vision");
  await stop("recording, from another tab", page.getByRole("navigation").getByRole("timer"));
  await press("tabs.Audio");
  await press("recorder.stop");
  await stop("recording, offline", control("player.play"));
  await back();
}

export async function chat({ student, page, t, control, row, press, open, back, stop, sheet }) {
  const ask = (question) => student.ask(question, t("chat.send.label"));
  await press("tabs.Chat");
  await stop("Chat", row(t("review.due", { count: 3 })));
  await press("chat.new");
  await stop("new chat", "chat.invitation");
  await student.fault("delay", { delayMs: 600_000, times: 1 });
  await ask("Explain the quadratic formula");
  await stop("waiting for an answer", "chat.stop");
  await press("chat.stop");
  await student.fault("none");
  await press("common.retry");
  await stop("answer with a formula", "chat.copy");
  await student.button(t("explore.formula.open.label")).first().click();
  await sheet("formula");
  await ask("Show me a graph");
  await press("explore.figure.showData");
  await stop("graph and table", control("explore.table.open"));
  await press("explore.table.open");
  await sheet("table");
  await student.setOffline(true);
  await stop("chat, offline", "errors.offline");
  await student.setOffline(false);
  await back();
  await press("items.search");
  await stop("search", "finding.invitation");
  await control("finding.field").fill("photosynthesis");
  await stop("search results", page.getByText(t("finding.titleOf.capture")));
  await back();
  await open(t("review.due", { count: 3 }));
  await stop("review", "deck.question");
  await press("review.show");
  await stop("review, answer shown", "review.known");
  await back();
}

export async function study({ page, row, press, open, back, more, stop, sheet, t }) {
  await press("tabs.Vision");
  await open("Photosynthesis worksheet");
  await more("study.ask");
  await stop("ask about this", "study.invitation");
  await press("study.suggestions.points");
  await stop("answer with sources", "study.sources");
  await back();
  await more("study.quiz");
  await stop("cards", row("What are stomata?"));
  await open("What are stomata?");
  await stop("edit a card", "deck.save");
  await page.evaluate(() => {
    window.deskRobin.device.files.write = () => Promise.reject(new Error("The disk is full"));
  });
  await press("deck.save");
  await stop("failure in a sheet", row(t("errors.save_failed")));
  await press("items.delete");
  await sheet("delete a card", "common.confirmDelete");
  await stop("toast", page.locator("#root").locator(row(t("errors.save_failed"))));
}

export async function settings({ page, press, open, back, stop, sheet, row, t }) {
  await press("tabs.Settings");
  await stop("Settings", "speed.title");
  for (const [key, name] of [
    ["support.contact", "no mail app"],
    ["settings.appearance", "appearance"],
    ["settings.textSize", "reading text size"],
  ]) {
    await open(key);
    await sheet(name);
  }
  for (const [key, name, sign] of [
    ["settings.appLanguage", "languages", "languagePicker.search"],
    ["privacy.open", "privacy", "privacy.kept.text"],
  ]) {
    await open(key);
    await stop(name, sign);
    await back();
  }
  // A headless browser has no voices. The app lists them again when it comes back to the front.
  await page.evaluate(() => {
    const { speaker, conditions } = window.deskRobin.device;
    speaker.voices = async () => ["Ada", "Tom"].map((name) => ({ id: name, name, language: "en-GB" }));
    for (const foreground of [false, true]) conditions.setState({ foreground });
  });
  await open("voices.open");
  await stop("voices", row(t("languages.en")));
  await open(t("languages.en"));
  await sheet("a language's voices");
  await back();
  await open("settings.courses");
  await stop("courses", row("Genetics"));
  await open("Genetics");
  await sheet("a course");
  await back();
  await open("settings.storage");
  await stop("storage", "space.of.all");
  await press("space.choose");
  await open("Statistics");
  await sheet("remove audio", "common.cancel");
  await back();
}

export async function crash({ page, open, stop }) {
  await page.evaluate(() => {
    window.deskRobin.device.system.languages = () => {
      throw new Error("The phone gave no languages");
    };
  });
  await open("settings.appLanguage");
  await stop("crash", "crash.text");
}
