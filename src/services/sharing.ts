/** Both methods resolve when the share sheet closes, also when the user cancels it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
}
