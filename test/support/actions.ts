import { sendMessage } from "@/services/chat/sendMessage";
import { contentsOf } from "@/services/library/contents";
import { createCapture } from "@/services/vision/captures";
import { preparePhoto } from "@/services/vision/photos";
import { plainText } from "@/contract/plainText";
import { settled } from "./launch";

export const photo = (app, content = "picture") => preparePhoto(app.device, app.storage.offer(content));

export async function capture(app, pages = 1) {
  const photos = [];
  while (photos.length < pages) photos.push(await photo(app));
  const item = await createCapture(app, photos);
  await settled();
  return item;
}

export async function ask(app, question, id = crypto.randomUUID()) {
  const chat = await sendMessage(app, { id, about: null }, question);
  await settled();
  return chat;
}

/** Answers the newest request. */
export async function answer(app, blocks, more?) {
  app.relay.last.answer(blocks, more);
  await settled();
}

/** Each of an item's texts as plain text, or null where none has come. */
export async function textsOf(app, item) {
  return (await app.library.view(item, contentsOf)).map(({ text }) => text && plainText(text.blocks));
}

export const listed = (app, kind) => app.library.records(app.library.catalog.shelves[kind]);

/** Has the file picker give this file next. */
export function offerFile({ device, storage }, name, content) {
  device.documents.pick.mockResolvedValueOnce({ uri: storage.offer(content), name });
}
