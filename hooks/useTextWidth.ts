import { useLook } from "@/context/look";
import { emsOf, scaledType, type TypeName } from "@/theme/type";

/** Regular letters are about this much narrower than bold ones. */
const REGULAR = 0.87;

/** Guesses how wide a line of text will be, for a layout that must be chosen before anything is drawn. */
export function useTextWidth(variant: TypeName, maxScale = Infinity) {
  const { fontScale, boldText } = useLook();
  const { fontSize } = scaledType(variant, Math.min(fontScale, maxScale));
  return (text: string, { bold = boldText } = {}) => emsOf(text) * fontSize * (bold ? 1 : REGULAR);
}
