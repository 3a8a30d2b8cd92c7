// Picks a spreadsheet with a file input.
import { chooseFiles } from './chooseFiles';

export const documentPicker = {
  pickSpreadsheet: async () => {
    const [file] = await chooseFiles({ accept: '.csv,.tsv,.txt,.xls,.xlsx' });
    return file ? { name: file.name, size: file.size, uploadPart: file } : null;
  },
};
