import type { Scratch } from '../services';

let lastDownload = '';

/** A browser keeps working copies in memory only. */
export const scratch: Scratch = {
  create(name, type) {
    const parts: Blob[] = [];
    return {
      append: (bytes) => void parts.push(new Blob([bytes.slice()])),
      async share() {
        URL.revokeObjectURL(lastDownload);
        lastDownload = URL.createObjectURL(new Blob(parts, { type }));
        Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
      },
      discard: () => void parts.splice(0),
    };
  },
  clear: async () => URL.revokeObjectURL(lastDownload),
};
