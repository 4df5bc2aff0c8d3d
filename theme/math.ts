/** Math type is thinner and smaller than the app's, so it is drawn this much larger than the text round it. */
export const MATH_SCALE = 1.15;
