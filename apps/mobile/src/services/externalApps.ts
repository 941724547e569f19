/** Hands data to the phone's other apps. */
export interface ExternalApps {
  openDialer(normalizedNumber: string): Promise<void>;
  openMessenger(normalizedNumber: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Writes `contents` to the export directory, replacing any earlier export, and shares the file. */
  shareCsvFile(fileName: string, contents: string): Promise<void>;
  /** Deletes the file that `shareCsvFile` wrote, if there is one. */
  deleteSharedFile(): Promise<void>;
  writeClipboard(text: string): Promise<void>;
  readClipboard(): Promise<string>;
}
