export interface Links {
  /** Opens a web address or a `tel:` number in another app. Rejects when no app can open it. */
  openUrl(url: string): Promise<void>;
}
