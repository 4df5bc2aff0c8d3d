import { launchSample, rename, shelf } from "@/test/support/library";

test("a degree's library fits Android's AsyncStorage with room to spare, and launch reads none of it", async () => {
  // Text is in files, so its length does not bear on either.
  const app = await launchSample({ captures: 3000, lectures: 500, chats: 500, lectureMinutes: 1 });
  expect(app.storage.reads.filter((name) => /^(item|library)/.test(name))).toEqual([]);
  expect(app.library.catalog.all()).toHaveLength(4004);
  expect(app.storage.keyBytes()).toBeLessThan(3 * 1024 * 1024);
  expect((await rename(app, shelf(app, "capture")[0], "Still saves")).revision).toBe(2);
});
