import { DeviceEventEmitter, Networking } from "react-native";
import { settled } from "@/test/support/launch";

// axios runs here on React Native's own XMLHttpRequest and FormData. The test plays the native side.
for (const name of ["XMLHttpRequest", "FormData"]) {
  globalThis[name] = jest.requireActual(`react-native/Libraries/Network/${name}`).default;
}
const { createTransport } = jest.requireActual("@/device/transport");

const ID = 7;
const send = jest.spyOn(Networking, "sendRequest").mockImplementation((...call) => call[8](ID));
const abort = jest.spyOn(Networking, "abortRequest").mockImplementation(() => undefined);
const emit = (event, ...values) => DeviceEventEmitter.emit(event, [ID, ...values]);

async function post(body) {
  const [texts, uploads, stop] = [[], [], new AbortController()];
  const files = { formFile: async (path, type) => ({ uri: `file:///${path}`, name: path, type }) };
  const outcome = createTransport(files).post({
    url: "https://relay.test/v1/chat",
    headers: { "X-Install-Id": "me" },
    body,
    signal: stop.signal,
    onUpload: (sent) => uploads.push(sent),
    onText: (text) => texts.push(text),
  });
  await settled();
  const [, , , headers, data, , incremental, timeout] = send.mock.lastCall;
  return { outcome, texts, uploads, stop, sent: { headers, data, incremental, timeout } };
}

test("each piece of text is delivered once, as it comes", async () => {
  const { outcome, texts, sent } = await post({ json: { language: "hi" } });
  expect(sent).toMatchObject({
    headers: { "content-type": "application/json", "x-install-id": "me" },
    data: '{"language":"hi"}',
    incremental: true,
    timeout: 0,
  });
  emit("didReceiveNetworkResponse", 429, { "Retry-After": "5" });
  for (const piece of ["एक ", "दो ", "🪐"]) {
    emit("didReceiveNetworkIncrementalData", piece, -1, -1);
    expect(texts.at(-1)).toBe(piece);
  }
  emit("didCompleteNetworkResponse", "");
  expect(await outcome).toEqual({ status: 429, headers: { "retry-after": "5" }, text: "एक दो 🪐" });
  expect(texts).toHaveLength(3);
});

test("a file goes by its uri after the fields, and the system sets the boundary", async () => {
  const { outcome, uploads, sent } = await post({
    fields: { language: "en" },
    file: { field: "image", path: "page.jpg", type: "image/jpeg" },
  });
  expect(sent.headers["content-type"]).toBeUndefined();
  expect(sent.data.getParts()).toMatchObject([
    { fieldName: "language", string: "en" },
    { fieldName: "image", uri: "file:///page.jpg", headers: { "content-type": "image/jpeg" } },
  ]);
  emit("didSendNetworkData", 25, 100);
  expect(uploads).toEqual([0.25]);
  emit("didReceiveNetworkResponse", 200, {});
  emit("didCompleteNetworkResponse", "");
  expect((await outcome).text).toBe("");
});

test("a failed connection rejects, and the system's message is not taken for text", async () => {
  const { outcome, texts } = await post({ json: {} });
  emit("didCompleteNetworkResponse", "The network connection was lost.");
  await expect(outcome).rejects.toThrow();
  expect(texts).toEqual([]);
});

test("aborting closes the connection", async () => {
  const { outcome, stop } = await post({ json: {} });
  stop.abort();
  await expect(outcome).rejects.toThrow();
  expect(abort).toHaveBeenCalledWith(ID);
});
