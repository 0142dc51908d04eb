// A web page cannot receive roost:// links. The dev server's pages therefore open in a frame, from
// which server/dev/deep_links.py posts the link as a message.
import {fakeLinks, simulateDeepLink} from '../fakeLinks';

function openFrame(url) {
  const dialog = document.createElement('dialog');
  dialog.style.cssText = 'width: 360px; padding: 0; border: 0; border-radius: 20px';
  dialog.innerHTML = `
    <form method="dialog" style="padding: 12px"><button>Close browser</button></form>
    <iframe title="Browser" style="display: block; width: 100%; height: 480px; border: 0"></iframe>`;
  const frame = dialog.querySelector('iframe');
  frame.src = url;

  const handleMessage = event => {
    if (event.source === frame.contentWindow) {
      dialog.close();
      simulateDeepLink(event.data);
    }
  };
  window.addEventListener('message', handleMessage);
  dialog.addEventListener('close', () => {
    window.removeEventListener('message', handleMessage);
    dialog.remove();
  });
  document.body.append(dialog);
  dialog.showModal();
}

export const fakeBrowserLinks = {
  ...fakeLinks,
  openUrl: async url =>
    url.startsWith(globalThis.previewConfig.apiUrl) ? openFrame(url) : fakeLinks.openUrl(url),
};
