import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import fc from "fast-check";
import { plainText } from "@/contract/plainText";
import { quizSchema } from "@/contract/results";
import { cannedAnswer } from "@/dev/relay/canned/answers";
import { stopMath } from "@/server/services/math/pool";
import { makeQuiz } from "@/server/services/quiz/makeQuiz";
import { parseCards } from "@/server/services/quiz/parseCards";
import { fakeWork, scriptedProvider } from "@/test/server/support/work";

after(stopMath);

const passage = (id, cards = 1) => ({
  id,
  cards,
  label: `Page ${id}`,
  text: ["first", "second", "third", "fourth", "fifth"]
    .map((nth) => `The ${nth} rule of page ${id} is that 2*3*4 < $30.`)
    .join(" "),
});
const card = (id, question = "Why?", answer = "Because.") =>
  `<card passage="${id}">\n<question>${question}</question>\n<answer>${answer}</answer>\n<quote>rule of page ${id}</quote>\n</card>\n`;
const quizFrom = (provider, ...passages) => makeQuiz(fakeWork({ provider }), { passages, language: "en" });
const MALFORMED = { body: { error: "provider_failed", reason: "malformed_reply" } };

test("batches go out together, and the cards come in the material's order with true quotes", async () => {
  const passages = [1, 2, 3, 4, 5, 6].map((id) => passage(id, 4));
  const outAtFirstReply = [];
  const provider = scriptedProvider(async (prompt) => {
    await nextTurn();
    outAtFirstReply.push(provider.prompts.length);
    return cannedAnswer(prompt);
  });
  const work = fakeWork({ provider });
  const { cards } = quizSchema.parse(await makeQuiz(work, { passages, language: "en" }));

  assert.deepEqual(outAtFirstReply, [3, 3, 3]);
  assert.deepEqual(
    cards.map(({ quote }) => quote.passage),
    passages.flatMap(({ id }) => [id, id, id, id]),
  );
  for (const { quote, answer } of cards) {
    assert.ok(passages[quote.passage - 1].text.includes(quote.text));
    assert.equal(plainText(answer), quote.text);
  }
  assert.ok(work.events.every(({ event }) => event === "progress"));
  assert.deepEqual(work.events.at(-1).data, { done: 3, total: 3 });
});

test("LaTeX in a card becomes a formula with its backslashes whole", async () => {
  const reply = card(1, String.raw`What is \(\tan\theta\)?`, String.raw`It is \(\frac{b}{a}\).`);
  const [{ question, answer }] = (await quizFrom(scriptedProvider(reply), passage(1))).cards;
  assert.equal(question[0].sentences[0].formulas[0].latex, String.raw`\tan\theta`);
  assert.equal(answer[0].sentences[0].formulas[0].latex, String.raw`\frac{b}{a}`);
  assert.doesNotMatch(plainText(question), /\\/);
});

test("chatter and a code fence are ignored, extra cards dropped, and a passage may be skipped", async () => {
  const provider = scriptedProvider(
    `Here you are:\n\`\`\`xml\n${card(3)}<skip passage='2'/>${card(1, "First?")}${card(1, "Second?")}\`\`\``,
  );
  const { cards } = await quizFrom(provider, passage(1), passage(2), passage(3));
  assert.deepEqual(
    cards.map(({ question }) => plainText(question)),
    ["First?", "Why?"],
  );
  assert.equal(provider.prompts.length, 1);
});

for (const [fault, reply] of Object.entries({
  "no cards": "Here is a quiz about your pages.",
  "a card that breaks off": card(1) + card(2).slice(0, 50),
  "an empty answer": card(1) + card(2, "Why?", " "),
  "a passage that was not sent": card(1) + card(2) + card(7),
  "a passage left out": card(1),
  "half its quotes invented": card(1) + card(2).replace("rule of", "law of"),
})) {
  test(`a reply with ${fault} is asked for once more, and then fails`, async () => {
    const replies = [reply, card(1) + card(2)];
    assert.equal(
      (
        await quizFrom(
          scriptedProvider(() => replies.shift()),
          passage(1),
          passage(2),
        )
      ).cards.length,
      2,
    );

    const stubborn = scriptedProvider(reply);
    await assert.rejects(quizFrom(stubborn, passage(1), passage(2)), MALFORMED);
    assert.equal(stubborn.prompts.length, 2);
  });
}

test("a reply that stopped at the token limit gives no half set", async () => {
  const complete = async (_prompt, onText) => {
    onText(card(1));
    return { truncated: true };
  };
  await assert.rejects(quizFrom({ complete }, passage(1, 2)), MALFORMED);
});

test("one bad batch fails the whole quiz", async () => {
  await assert.rejects(quizFrom(scriptedProvider(card(1)), passage(1, 8), passage(2, 8)), MALFORMED);
});

test("any reply gives whole cards, in order and no more than were asked for, or none", () => {
  const whole = fc.constantFrom(card(1), card(2), '<skip passage="2"/>', "Here you are:", "```");
  const torn = fc
    .tuple(fc.constantFrom(card(1), card(9)), fc.nat(99), fc.nat(120))
    .map(([text, from, to]) => text.slice(from, to));
  const property = fc.property(fc.array(fc.oneof({ weight: 4, arbitrary: whole }, torn)), (parts) => {
    const cards = parseCards(parts.join(""), [passage(1, 2), passage(2)]) ?? [];
    assert.match(cards.map(({ quote }) => quote.passage).join(""), /^(11?2?)?$/);
    assert.ok(cards.every(({ question, answer, quote }) => question && answer && quote.text));
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});
