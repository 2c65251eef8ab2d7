import type { Files } from '#app/ports/Files.ts';

export function browserFiles(): Files {
  return {
    pick: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file ? { name: file.name, sizeBytes: file.size, text: () => file.text() } : null);
        };
        input.click();
      }),

    share({ name, mimeType, content, encoding }) {
      const body =
        encoding === 'base64'
          ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0))
          : content;
      const href = URL.createObjectURL(new Blob([body], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      return Promise.resolve('shared');
    },
  };
}
