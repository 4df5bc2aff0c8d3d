import { playSound } from "@/services/narration/playSound";
import { launch, settled } from "@/test/support/launch";

async function playing(content = "tones") {
  const app = await launch();
  await app.device.files.write("cache/chart.wav", content);
  return { ...app, ...playSound(app, "cache/chart.wav"), sounds: app.device.audio.sounds };
}

test("a sound gives way to a message, and then plays to its end", async () => {
  const { sounds, narrator, speaker, ended } = await playing();
  await settled();
  narrator.say("No connection");
  expect(sounds[0].playing).toBe(false);
  speaker.finish();
  expect(sounds[0].playing).toBe(true);
  sounds[0].finish();
  expect(await ended).toBe(true);
  expect(sounds[0].released).toBe(true);
});

test("one that is stopped, or cannot be opened, did not play to its end", async () => {
  const { sounds, stop, ended } = await playing();
  stop();
  await settled();
  expect(sounds).toMatchObject([{ playing: false, released: true }]);
  expect(await ended).toBe(false);
  expect(await (await playing("unplayable")).ended).toBe(false);
});
