import type { ExportFiles } from '../src/platform/device';

const addresses: string[] = [];

/** A download stands in for the share sheet. */
export const browserDownloads: ExportFiles = {
  async create(name) {
    const parts: Blob[] = [];
    return {
      append: async (text) => void parts.push(new Blob([text])),
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type: 'text/csv' }));
        addresses.push(href);
        Object.assign(document.createElement('a'), { href, download: name }).click();
      },
    };
  },
  removeAll: async () => addresses.splice(0).forEach((address) => URL.revokeObjectURL(address)),
};
