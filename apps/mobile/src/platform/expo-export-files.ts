import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFiles } from './device';

const exportFolder = (): Directory => new Directory(Paths.cache, 'exports');

export const expoExportFiles: ExportFiles = {
  async create(name) {
    const file = new File(exportFolder(), name);
    file.create({ intermediates: true, overwrite: true });
    return {
      append: (text) => file.write(text, { append: true }),
      share: () =>
        shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
    };
  },
  async removeAll() {
    const folder = exportFolder();
    if (folder.exists) folder.delete();
  },
};
