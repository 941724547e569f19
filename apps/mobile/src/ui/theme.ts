import { StyleSheet } from "react-native-unistyles";

const lightColors = {
  background: "#F4F6FA",
  card: "#FFFFFF",
  fill: "#E9ECF4",
  raisedFill: "#FFFFFF",
  border: "#DFE3EC",
  scrim: "rgba(11, 14, 21, 0.5)",
  text: "#121826",
  muted: "#586174",
  mutedSoft: "#E9ECF4",
  accent: "#2450DB",
  accentSoft: "#E6ECFD",
  onAccent: "#FFFFFF",
  brand: "#2450DB",
  onBrand: "#FFFFFF",
  success: "#12703F",
  successSoft: "#E0F3E8",
  warning: "#8A5700",
  warningSoft: "#FCF0D6",
  danger: "#BE2434",
  dangerSoft: "#FCE7E9",
  private: "#6B3FC4",
  privateSoft: "#EFE8FC",
};

const darkColors: typeof lightColors = {
  background: "#0B0E15",
  card: "#161A24",
  fill: "#212735",
  raisedFill: "#39425A",
  border: "#272E3D",
  scrim: "rgba(0, 0, 0, 0.65)",
  text: "#EDF0F7",
  muted: "#9CA5B8",
  mutedSoft: "#212735",
  accent: "#8AA6FF",
  accentSoft: "#1B2547",
  onAccent: "#0B1330",
  brand: "#2044B8",
  onBrand: "#FFFFFF",
  success: "#5BD08F",
  successSoft: "#12301F",
  warning: "#F0B94F",
  warningSoft: "#35290E",
  danger: "#FF8891",
  dangerSoft: "#3C171C",
  private: "#BFA1FF",
  privateSoft: "#2A2047",
};

export type ColorName = keyof typeof lightColors;
/** A colour that has a soft background of the same name. */
export type Tone = "muted" | "accent" | "success" | "warning" | "danger" | "private";

export const TYPOGRAPHY = {
  display: {
    fontFamily: "PlusJakartaSans_800ExtraBold",
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  heading: { fontFamily: "PlusJakartaSans_700Bold", fontSize: 20, lineHeight: 26 },
  title: { fontFamily: "PlusJakartaSans_700Bold", fontSize: 16, lineHeight: 22 },
  body: { fontFamily: "PlusJakartaSans_500Medium", fontSize: 16, lineHeight: 22 },
  control: { fontFamily: "PlusJakartaSans_700Bold", fontSize: 14, lineHeight: 20 },
  note: { fontFamily: "PlusJakartaSans_500Medium", fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: "PlusJakartaSans_500Medium", fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: "PlusJakartaSans_700Bold", fontSize: 13, lineHeight: 18 },
  label: { fontFamily: "PlusJakartaSans_700Bold", fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: "PlusJakartaSans_700Bold",
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  code: { fontFamily: "JetBrainsMono_700Bold", fontSize: 16, lineHeight: 22 },
  codeSmall: { fontFamily: "JetBrainsMono_700Bold", fontSize: 14, lineHeight: 20 },
  codeLarge: { fontFamily: "JetBrainsMono_700Bold", fontSize: 21, lineHeight: 28 },
} as const;

export const RADIUS = { card: 20, button: 16, field: 14, tile: 12, badge: 8, full: 999 } as const;
export const SCREEN_PADDING = 16;
export const MIN_TOUCH_SIZE = 48;
/** For titles and bars, whose text is already large or has no room to wrap. */
export const LIMITED_FONT_SCALE = 1.3;

export const THEMES = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

type Themes = typeof THEMES;

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends Themes {}
}

StyleSheet.configure({ themes: THEMES, settings: { adaptiveThemes: true } });
