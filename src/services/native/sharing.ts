import Share from 'react-native-share';
import type {SharedFile, SharingService} from 'services/sharing';

// Hermes implements both globals, but React Native's types omit them.
declare const btoa: (binary: string) => string;
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

function toDataUrl({mimeType, content}: SharedFile): string {
  const bytes = new TextEncoder().encode(content);
  const binary = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
  return `data:${mimeType};base64,${btoa(binary)}`;
}

export const sharing: SharingService = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async shareFiles(files) {
    await Share.open({
      urls: files.map(toDataUrl),
      filenames: files.map(file => file.name),
      // The library's Android FileProvider does not expose the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
