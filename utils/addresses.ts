import { z } from "zod";

const addressesSchema = z.object({
  relayUrl: z.url({ protocol: /^https?$/, error: "Set EXPO_PUBLIC_RELAY_URL to the relay's address." }),
  supportEmail: z.email("Set EXPO_PUBLIC_SUPPORT_EMAIL to the address that students write to."),
});

/** The two settings that a build needs. Throws, naming each one that is missing or wrong. */
export function requireAddresses(addresses: { relayUrl?: string; supportEmail?: string }) {
  const { data, error } = addressesSchema.safeParse(addresses);
  if (error) throw new Error(error.issues.map((issue) => issue.message).join(" "));
  return data;
}
