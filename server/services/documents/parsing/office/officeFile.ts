import path from "node:path";
import { type Document, DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import { type Unzipped, unzipSync } from "fflate";
import { documentError } from "@/server/services/documents/errors";
import { all, attribute } from "./xml";

const MB = 1024 * 1024;
/** Unpacked. A parsed XML part takes some twenty times its size in memory. */
const MOST = { entries: 20_000, bytes: 200 * MB, xmlPartBytes: 24 * MB };

interface Link {
  id: string;
  /** Such as `image` or `notesSlide`. */
  type: string;
  part: string;
}

/** The parts of a DOCX or PPTX, and the links between them. */
export class OfficeFile {
  private readonly parts: Map<string, Uint8Array>;

  constructor(zip: Buffer) {
    let entries = 0;
    let bytes = 0;
    // An entry is never unpacked beyond the size that it declares.
    const parts: Unzipped = unzipSync(zip, {
      filter({ name, size, originalSize }) {
        entries += 1;
        bytes += Math.max(size, originalSize);
        const hugeXml = name.endsWith(".xml") && originalSize > MOST.xmlPartBytes;
        if (hugeXml || entries > MOST.entries || bytes > MOST.bytes) throw documentError("too_complex");
        return true;
      },
    });
    this.parts = new Map(Object.entries(parts));
  }

  bytes(part: string): Uint8Array | undefined {
    return this.parts.get(part);
  }

  xml(part: string | undefined): Document | undefined {
    const bytes = part === undefined ? undefined : this.bytes(part);
    const parser = new DOMParser({ locator: false, onError: onErrorStopParsing });
    return bytes && parser.parseFromString(new TextDecoder().decode(bytes), "text/xml");
  }

  /** The file as a whole is the part "". A link to the outside names a part that is not there, so none is followed. */
  links(part: string): Link[] {
    const { dir, base } = path.posix.parse(part);
    return all(this.xml(path.posix.join(dir, "_rels", `${base}.rels`)), "Relationship").map((link) => ({
      id: attribute(link, "Id") ?? "",
      type: path.posix.basename(attribute(link, "Type") ?? ""),
      part: path.posix.resolve("/", dir, attribute(link, "Target") ?? "").slice(1),
    }));
  }

  linked(part: string, type: string): string | undefined {
    return this.links(part).find((link) => link.type === type)?.part;
  }
}
