import { createStore } from "zustand/vanilla";
import { TimeSlices } from "@/utils/timeSlices";

jest.useFakeTimers();

test("work goes on in the background, where no timer fires", async () => {
  const presence = createStore(() => ({ foreground: true }));
  const slices = new TimeSlices(presence);
  const resting = slices.rest();
  presence.setState({ foreground: false });
  await expect(resting.then(() => slices.rest())).resolves.toBeUndefined();
});
