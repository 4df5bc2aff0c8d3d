import { tableOf } from "@/test/fakes/subjectMatter";
import { seriesIn } from "@/utils/explore/series";
import { toneOf } from "@/utils/explore/tone";

function decode(bytes) {
  const file = Buffer.from(bytes);
  expect(file.toString("latin1", 0, 4) + file.toString("latin1", 8, 16)).toBe("RIFFWAVEfmt ");
  expect(file.readUInt32LE(40)).toBe(file.length - 44);
  return { rate: file.readUInt32LE(24), samples: [...new Int16Array(bytes.buffer, 44)] };
}

/** In semitones above the lowest pitch, from the zero crossings in the second half of each note. Null is a rest. */
function notesOf(series) {
  const { rate, samples } = decode(toneOf(series));
  const length = samples.length / series.values.length;
  return series.values.map((_, note) => {
    const half = samples.slice((note + 0.5) * length, (note + 1) * length);
    const cycles = half.filter((sample, at) => sample >= 0 && half[at - 1] < 0).length;
    return cycles ? Math.abs(Math.round(12 * Math.log2((cycles * rate) / half.length / 330))) : null;
  });
}

const chart = (...columns) =>
  seriesIn(
    tableOf([
      ["x", ...columns.map(() => "y")],
      ...columns[0].map((_, row) => [row, ...columns.map((column) => column[row])]),
    ]),
    "en",
  );

test("the tone follows the values, and rests at a blank", () => {
  expect(chart([-10, 0, "", 10, 5]).series.map(notesOf)).toEqual([[0, 12, null, 24, 18]]);
});

test("a lower line sounds lower, unless that would make it sound level", () => {
  expect(chart([0, 100], [0, 50], [0, 1], [25, 25]).series.map(notesOf)).toEqual([
    [0, 24],
    [0, 12],
    [0, 24],
    [6, 6],
  ]);
});

test("a level line is a middle note", () => {
  expect(chart([3, 3]).series.map(notesOf)).toEqual([[12, 12]]);
});

test("only a column of doubtful numbers is called unclear", () => {
  expect(chart(["red", "blue"], [1, ""])).toEqual({ series: [], unclear: false });
  expect(chart(["1–2", "3"], [1, 2])).toMatchObject({ series: [{ column: 2 }], unclear: true });
});

test("a long series takes about ten seconds, and starts and ends without a click", () => {
  const { rate, samples } = decode(toneOf(chart(Array.from({ length: 1000 }, (_, at) => at)).series[0]));
  expect(samples.length / rate).toBeCloseTo(10, 0);
  expect(Math.abs(samples[0]) + Math.abs(samples.at(-1))).toBeLessThan(100);
});
