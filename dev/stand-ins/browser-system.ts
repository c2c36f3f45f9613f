import { showSuccessBanner } from '@/lib/feedback/banners';
import type { SystemService } from '@/lib/services/system';
import { saveToDownloads } from './browser-gallery';

export const browserSystem: SystemService = {
  async openSettings() {
    showSuccessBanner('A phone opens Settings here. Use the Dev panel instead.');
  },

  async shareText(message) {
    showSuccessBanner(`Shared: ${message}`);
  },

  shareFile: saveToDownloads,
};
