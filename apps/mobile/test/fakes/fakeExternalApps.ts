import type { ExternalApps } from "@/services/externalApps";

export class FakeExternalApps implements ExternalApps {
  dialledNumbers: string[] = [];
  messagedNumbers: string[] = [];
  sharedTexts: string[] = [];
  sharedFile: { fileName: string; contents: string } | null = null;
  clipboard = "";

  async openDialer(normalizedNumber: string): Promise<void> {
    this.dialledNumbers.push(normalizedNumber);
  }

  async openMessenger(normalizedNumber: string): Promise<void> {
    this.messagedNumbers.push(normalizedNumber);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareCsvFile(fileName: string, contents: string): Promise<void> {
    this.sharedFile = { fileName, contents };
  }

  async deleteSharedFile(): Promise<void> {
    this.sharedFile = null;
  }

  async writeClipboard(text: string): Promise<void> {
    this.clipboard = text;
  }

  async readClipboard(): Promise<string> {
    return this.clipboard;
  }
}
