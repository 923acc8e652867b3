import type {SharedFile, SharingService} from 'services/sharing';
import {showBanner} from './overlay';

function downloadFile({name, mimeType, content}: SharedFile): void {
  const link = document.createElement('a');
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
  link.download = name;
  link.click();
}

export const sharing: SharingService = {
  shareText: async body =>
    showBanner({testId: 'shared-text', title: 'Share', body}),
  shareFiles: async files => files.forEach(downloadFile),
};
