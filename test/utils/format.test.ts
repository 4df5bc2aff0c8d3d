import { z } from "zod";
import { deserialize, serialize } from "@/utils/records/format";

test("an older value goes through each later migration, in order", () => {
  const migrations = [({ name }) => ({ title: name }), ({ title }) => ({ title: `${title}!` })];
  const schema = z.object({ title: z.string() });
  expect(deserialize('{"format":1,"name":"Lab"}', schema, migrations)).toEqual({ title: "Lab!" });
  expect(deserialize('{"format":3,"title":"Lab"}', schema, migrations)).toEqual({ title: "Lab" });
});

test("a value from a newer release is refused, not misread", () => {
  const newer = serialize({}).replace(/\d+/, (format) => String(Number(format) + 1));
  expect(() => deserialize(newer, z.object({}))).toThrow("newer");
});
