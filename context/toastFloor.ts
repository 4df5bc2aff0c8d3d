import { requiredContext } from "./required";

/** The screen in front tells how far down its page reaches, so that a toast stands clear of what is pinned below. */
export const [ToastFloorProvider, useToastFloor] = requiredContext<(floor: number) => void>("Toasts");
