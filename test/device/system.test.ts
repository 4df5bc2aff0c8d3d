import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Mail from "expo-mail-composer";
import { Linking } from "react-native";
import { system } from "@/device/system";
import { settled } from "@/test/support/launch";

jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock("expo-mail-composer", () => ({
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(async () => ({})),
}));

const MAIL = { to: "help@school.test", subject: "Q&A 1.0", body: "\n\nVersión" };

test("mail opens in the system's composer", async () => {
  Mail.isAvailableAsync.mockResolvedValue(true);
  expect(await system.composeMail(MAIL)).toBe(true);
  expect(Mail.composeAsync).toHaveBeenCalledWith({
    recipients: [MAIL.to],
    subject: MAIL.subject,
    body: MAIL.body,
  });
});

test("without the composer it opens in any mail app, and says when there is none", async () => {
  Mail.isAvailableAsync.mockResolvedValue(false);
  Linking.openURL.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error("Unable to open URL"));
  expect(await system.composeMail(MAIL)).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(
    "mailto:help@school.test?subject=Q%26A%201.0&body=%0A%0AVersi%C3%B3n",
  );
  expect(await system.composeMail(MAIL)).toBe(false);
});

test("each hold on the screen is released alone", async () => {
  const release = system.keepAwake();
  system.keepAwake();
  release();
  await settled();
  const [first, second] = activateKeepAwakeAsync.mock.calls;
  expect(first).not.toEqual(second);
  expect(deactivateKeepAwake.mock.calls).toEqual([first]);
});
