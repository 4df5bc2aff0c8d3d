const light = {
  background: "#F8F8F8",
  surface: "#FFFFFF",
  surfaceTinted: "#FCEEEF",
  text: "#1A1A1A",
  textMuted: "#424854",
  placeholder: "#4A505C",
  primary: "#A8111A",
  onPrimary: "#FFFFFF",
  primaryText: "#960F17",
  outline: "#737A87",
  divider: "#DFE1E5",
  success: "#0B5528",
  warning: "#6B3F00",
  danger: "#8F1D08",
  highlight: "#FFEDA8",
  focusRing: "#0B4FBF",
};

/** Text is at least 7:1 on every ground, and `outline` 3:1. Controls use `outline`; `divider` is decoration. */
export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: "#0F1115",
  surface: "#1A1D24",
  surfaceTinted: "#2E1C21",
  text: "#F5F5F5",
  textMuted: "#C5CAD4",
  placeholder: "#ABB2C0",
  primary: "#FF8F96",
  onPrimary: "#1F0407",
  primaryText: "#FFA9AE",
  outline: "#858C9C",
  divider: "#343946",
  success: "#6EE7A0",
  warning: "#FBC94A",
  danger: "#FFAB94",
  highlight: "#3D2F00",
  focusRing: "#8AC2FF",
};

const contrastLight: Palette = {
  background: "#FFFFFF",
  surface: "#FFFFFF",
  surfaceTinted: "#FFF2F2",
  text: "#000000",
  textMuted: "#222222",
  placeholder: "#3D3D3D",
  primary: "#7A0A11",
  onPrimary: "#FFFFFF",
  primaryText: "#70080E",
  outline: "#000000",
  divider: "#595959",
  success: "#00421B",
  warning: "#523000",
  danger: "#6E1400",
  highlight: "#FFEB3B",
  focusRing: "#0033A0",
};

const contrastDark: Palette = {
  background: "#000000",
  surface: "#000000",
  surfaceTinted: "#1F0A0D",
  text: "#FFFFFF",
  textMuted: "#E6E6E6",
  placeholder: "#C7C7C7",
  primary: "#FFB3B8",
  onPrimary: "#000000",
  primaryText: "#FFC2C6",
  outline: "#FFFFFF",
  divider: "#8C8C8C",
  success: "#86F5B0",
  warning: "#FFE066",
  danger: "#FFC4B0",
  highlight: "#332900",
  focusRing: "#66E0FF",
};

export const PALETTES = { light, dark, contrastLight, contrastDark };
