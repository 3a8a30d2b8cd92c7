// Opens the browser's file chooser.

/** `attributes` are those of a file input. Resolves to the chosen files, or to `[]` when cancelled. */
export const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...attributes,
    });
    const resolveFiles = () => {
      input.remove();
      resolve([...input.files]);
    };
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    // Safari fires no events on an input that is outside the document.
    document.body.append(input);
    input.click();
  });
