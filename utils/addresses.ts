import { z } from "zod";

const addressesSchema = z.object({
  relayUrl: z.url({
    protocol: /^https$/,
    error: "Set EXPO_PUBLIC_RELAY_URL to the relay's address, which must start with https://.",
  }),
  supportEmail: z.email("Set EXPO_PUBLIC_SUPPORT_EMAIL to the address that students write to."),
});

/** The two settings that a release needs. Throws, naming each one that is missing or wrong. */
export function requireAddresses() {
  // Expo builds a setting into the app only where it is read by its full name.
  const { data, error } = addressesSchema.safeParse({
    relayUrl: process.env.EXPO_PUBLIC_RELAY_URL,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  });
  if (error) throw new Error(error.issues.map((issue) => issue.message).join("\n"));
  return data;
}
