import axios from "axios";
import type { FileStore } from "@/services/device/storage";
import type { Post, Transport } from "@/services/device/transport";

/** axios over XHR, which sends a file by its uri, reports upload progress and delivers text as it comes. */
export const createTransport = (files: FileStore): Transport => ({
  async post({ url, headers, body, signal, onUpload, onText }) {
    let delivered = 0;
    let listening = false;
    const deliver = (text: string) => {
      if (text.length <= delivered) return;
      const fresh = text.slice(delivered);
      delivered = text.length;
      onText(fresh);
    };
    const response = await axios.post<string>(url, await encode(body, files), {
      adapter: "xhr",
      headers: { ...headers, "Content-Type": "json" in body ? "application/json" : "multipart/form-data" },
      signal,
      responseType: "text",
      transformResponse: (text: string) => text,
      validateStatus: null,
      // The relay has no cookies, and looking for one would hold the request up.
      withXSRFToken: false,
      onUploadProgress: ({ progress }) => onUpload(progress ?? 0),
      onDownloadProgress({ event }) {
        if (listening) return;
        listening = true;
        // axios reports progress three times a second, which would hold a sentence back. The request itself does not.
        const request: XMLHttpRequest = event.target;
        request.addEventListener("progress", () => deliver(request.responseText));
        deliver(request.responseText);
      },
    });
    deliver(response.data);
    return { status: response.status, headers: { ...response.headers }, text: response.data };
  },
});

async function encode(body: Post["body"], files: FileStore): Promise<object> {
  if ("json" in body) return body.json;
  const form = new FormData();
  for (const [name, value] of Object.entries(body.fields)) form.append(name, value);
  // React Native's FormData takes a file's uri where a browser's takes a Blob.
  if (body.file) form.append(body.file.field, (await files.formFile(body.file.path, body.file.type)) as Blob);
  return form;
}
