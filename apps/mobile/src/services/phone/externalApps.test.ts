import * as Clipboard from "expo-clipboard";
import { File } from "expo-file-system";
import * as Linking from "expo-linking";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import { externalApps } from "./externalApps";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

// jest-expo backs expo-file-system with an in-memory file system.
async function shareFile(fileName, contents = "") {
  await externalApps.shareCsvFile(fileName, contents);
  const [uri] = Sharing.shareAsync.mock.lastCall;
  return new File(uri);
}

it("opens the dialer with a tel: URL", async () => {
  await externalApps.openDialer("+12025550143");

  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:+12025550143");
});

it("opens the messenger with an sms: URL", async () => {
  await externalApps.openMessenger("+12025550143");

  expect(Linking.openURL).toHaveBeenLastCalledWith("sms:+12025550143");
});

it("shares text through the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await externalApps.shareText("7KQ4-M9XD-2HTB-W6RE");

  expect(share).toHaveBeenCalledWith({ message: "7KQ4-M9XD-2HTB-W6RE" });
});

it("shares a file that holds the CSV contents", async () => {
  const file = await shareFile("log.csv", "Name\r\nZoë");

  expect(await file.text()).toBe("Name\r\nZoë");
});

it("deletes the previous export when it shares another", async () => {
  const previousFile = await shareFile("monday.csv");

  await shareFile("tuesday.csv");

  expect(previousFile.exists).toBe(false);
});

it("deletes the shared file on request", async () => {
  const file = await shareFile("log.csv");

  await externalApps.deleteSharedFile();

  expect(file.exists).toBe(false);
});

it("resolves when there is no shared file to delete", async () => {
  await externalApps.deleteSharedFile();

  await expect(externalApps.deleteSharedFile()).resolves.toBeUndefined();
});

it("writes the clipboard", async () => {
  await externalApps.writeClipboard("7KQ4");

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("7KQ4");
});

it("reads the clipboard", async () => {
  Clipboard.getStringAsync.mockResolvedValue("7KQ4");

  expect(await externalApps.readClipboard()).toBe("7KQ4");
});
