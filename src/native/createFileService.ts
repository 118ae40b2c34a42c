import type * as DocumentPicker from '@react-native-documents/picker';
import {fromByteArray, toByteArray} from 'base64-js';
import type FileSystem from 'react-native-fs';
import type Share from 'react-native-share';
import type {ShareOptions} from 'react-native-share';
import type {
  FileService,
  PickedFile,
  ShareResult,
} from '../services/FileService';
import {hasErrorCode} from './hasErrorCode';

export function createFileService(
  fileSystem: typeof FileSystem,
  share: typeof Share,
  documentPicker: typeof DocumentPicker,
): FileService {
  async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
    const {success} = await share.open({...options, failOnCancel: false});
    return success ? 'shared' : 'cancelled';
  }

  function buildPickedFile({
    uri,
    name,
    size,
    error,
  }: DocumentPicker.DocumentPickerResponse): PickedFile {
    if (name === null || size === null) {
      throw new Error(`The picked file has no name or size: ${error}`);
    }
    // react-native-fs removes the file:// prefix but not the percent-encoding.
    const path = decodeURIComponent(uri);
    return {
      fileName: name,
      byteCount: size,
      readBytes: async () =>
        toByteArray(await fileSystem.readFile(path, 'base64')),
    };
  }

  return {
    async shareFile({fileName, mimeType, bytes}) {
      // The receiving app can read the file after the sheet closes, so iOS is
      // left to delete it. The directory path ends with a slash.
      const directory = fileSystem.TemporaryDirectoryPath;
      const safeFileName = fileName.replaceAll('/', '-');
      await fileSystem.writeFile(
        directory + safeFileName,
        fromByteArray(bytes),
        'base64',
      );
      return openShareSheet({
        url: `file://${directory}${encodeURIComponent(safeFileName)}`,
        type: mimeType,
      });
    },
    shareText: text => openShareSheet({message: text}),
    async pickFile() {
      try {
        // Import mode copies the file into the app's temporary directory.
        const [response] = await documentPicker.pick({mode: 'import'});
        return buildPickedFile(response);
      } catch (error) {
        if (hasErrorCode(error, documentPicker.errorCodes.OPERATION_CANCELED)) {
          return 'cancelled';
        }
        throw error;
      }
    },
  };
}
