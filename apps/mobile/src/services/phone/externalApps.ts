import * as Clipboard from "expo-clipboard";
import { Directory, File, Paths } from "expo-file-system";
import * as Linking from "expo-linking";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import type { ExternalApps } from "../externalApps";

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

async function openDialer(normalizedNumber: string): Promise<void> {
  await Linking.openURL(`tel:${normalizedNumber}`);
}

async function openMessenger(normalizedNumber: string): Promise<void> {
  await Linking.openURL(`sms:${normalizedNumber}`);
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

async function deleteSharedFile(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/** The file outlives the share sheet, because the receiving app may read it later. */
async function shareCsvFile(fileName: string, contents: string): Promise<void> {
  await deleteSharedFile();
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(contents);
  await Sharing.shareAsync(file.uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
}

async function writeClipboard(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
}

export const externalApps: ExternalApps = {
  openDialer,
  openMessenger,
  shareText,
  shareCsvFile,
  deleteSharedFile,
  writeClipboard,
  readClipboard: () => Clipboard.getStringAsync(),
};
