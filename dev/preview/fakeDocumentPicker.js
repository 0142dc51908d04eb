const toPickedFile = file => ({
  name: file.name,
  sizeBytes: file.size,
  readBytes: async () => new Uint8Array(await file.arrayBuffer()),
});

/** Opens the browser's file chooser in place of the phone's document picker. */
export const fakeDocumentPicker = {
  pickFiles: ({allowsMultiple = false} = {}) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = allowsMultiple;
      input.addEventListener('change', () => resolve([...input.files].map(toPickedFile)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};
