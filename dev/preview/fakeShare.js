// Chromium drops downloads that start in a burst of more than ten.
const DOWNLOAD_INTERVAL_MS = 150;

export const fakeShare = {
  shareText: async text => window.prompt('Share sheet', text),

  async shareFiles(files) {
    for (const {name, mimeType, text} of files) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
      link.download = name;
      link.click();
      await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
      URL.revokeObjectURL(link.href);
    }
  },

  async deleteSharedFiles() {},
};
