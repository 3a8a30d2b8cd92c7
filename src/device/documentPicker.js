// Picks a spreadsheet with the system's file picker.
import { errorCodes, pick, types } from '@react-native-documents/picker';
import { trackSystemScreen } from '../services/systemScreens';

const SPREADSHEET_TYPES = [types.csv, types.plainText, types.xls, types.xlsx];

export const documentPicker = {
  pickSpreadsheet: async () => {
    try {
      const [file] = await trackSystemScreen(() =>
        pick({ type: SPREADSHEET_TYPES }),
      );
      // A provider may give no name or type, and Android refuses to upload a part without a type.
      const name = file.name ?? 'spreadsheet';
      const type = file.type ?? 'application/octet-stream';
      return {
        name,
        size: file.size,
        uploadPart: { uri: file.uri, name, type },
      };
    } catch (cause) {
      if (cause.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw new Error('That file couldn’t be opened. Try again.', { cause });
    }
  },
};
