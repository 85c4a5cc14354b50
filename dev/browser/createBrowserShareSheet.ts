import type { ShareSheet } from '../../services/Services';

/** A shared file becomes a download. Shared text goes to `showText`. */
export function createBrowserShareSheet(showText: (text: string) => void): ShareSheet {
  return {
    async shareJsonFile(fileName, json) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    async shareText(text) {
      showText(text);
    },
  };
}
