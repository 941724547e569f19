import * as Linking from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { Appearance, Platform } from "react-native";

import { getTelephony } from "../../../modules/telephony";
import type { Device, SystemSettingsPage } from "../device";

const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

function getLocaleRegion(): string | null {
  const { regionCode } = getLocales()[0];
  // A locale's region can be a group of countries, such as the 419 of es-419.
  return regionCode !== null && COUNTRY_CODE_PATTERN.test(regionCode) ? regionCode : null;
}

function openSettings(page: SystemSettingsPage): Promise<void> {
  return page === "appInfo" ? Linking.openSettings() : getTelephony().openSettings(page);
}

export const device: Device = {
  supportsOwnerMode: Platform.OS === "android",
  getLocaleRegion,
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
  getSimCards: () => getTelephony().getSimCards(),
  getPowerStatus: () => getTelephony().getPowerStatus(),
  openSettings,
};
