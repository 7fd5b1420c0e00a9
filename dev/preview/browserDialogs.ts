// The browser's equivalents of the system alert and of opening links.

import type {
  ConfirmationDialog,
  LinkOpener,
} from '../../src/services/appDependencies';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Resolves to the key of the pressed button. */
function showDialog(
  title: string,
  message: string,
  buttonLabels: Record<string, string>
): Promise<string> {
  const form = createElement('form', { method: 'dialog' });
  form.append(
    ...Object.entries(buttonLabels).map(([value, textContent]) =>
      createElement('button', { value, textContent })
    )
  );
  const dialog = createElement('dialog', {
    className: 'system-dialog',
    ariaLabel: title,
  });
  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { textContent: message }),
    form
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    })
  );
}

export const browserConfirmationDialog: ConfirmationDialog = {
  async confirm({ title, message, confirmLabel }) {
    const buttonLabels = { cancel: 'Cancel', confirm: confirmLabel };
    return (await showDialog(title, message, buttonLabels)) === 'confirm';
  },
};

export const browserLinkOpener: LinkOpener = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSystemSettings() {
    await showDialog(
      'System settings',
      'A phone opens its settings here. In the preview, set permissions in the panel.',
      { cancel: 'OK' }
    );
  },
};
