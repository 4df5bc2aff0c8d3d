import type { View } from "react-native";
import type { Reader } from "@/services/reader/reader";
import { requiredContext } from "./required";

export const [ReaderProvider, useReader] = requiredContext<Reader>("ReaderProvider");

/** Scrolls the page until a view can be seen. Unless `firmly`, it leaves alone a student who has just scrolled. */
export type Reveal = (view: View | null, options?: { firmly: boolean }) => void;

export const [RevealProvider, useReveal] = requiredContext<Reveal>("RevealProvider");
