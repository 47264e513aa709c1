import type { Links } from '../../src/services/links';

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
