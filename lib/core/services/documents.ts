import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type PickedFile = { name: string; byteCount: number; readText(): Promise<string> };

/** No method leaves a copy of a document on the phone. */
export interface Documents {
  /** Prints `html` and opens the share sheet. Resolves when the sheet closes. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Opens the share sheet. Resolves when the sheet closes. */
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Opens the file picker. The file exists only while `handleFile` runs; cancel does not call it. */
  pickFile(handleFile: (file: PickedFile) => Promise<void>): Promise<void>;
  /** Removes what remains when the app was closed while a share sheet was open. */
  clearCache(): Promise<void>;
}

const SHARE_DIRECTORY_NAME = 'SharedDocuments';
/** Where expo-print writes. */
const PRINT_DIRECTORY_NAME = 'Print';
const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'PH'];
// In points.
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function clearCache(): Promise<void> {
  for (const name of [SHARE_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

async function shareFile(fileName: string, writeFile: (file: File) => Promise<void>) {
  await clearCache();
  try {
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
    directory.create();
    const file = new File(directory, fileName);
    await writeFile(file);
    await shareAsync(file.uri);
  } finally {
    await clearCache();
  }
}

export const deviceDocuments: Documents = {
  sharePdf: (fileName, html) =>
    shareFile(fileName, async (file) => {
      const isLetter = LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '');
      const paperSize = isLetter ? LETTER_SIZE : A4_SIZE;
      const { uri } = await printToFileAsync({ html, ...paperSize, margins: MARGINS });
      await new File(uri).move(file);
    }),

  shareCsv: (fileName, text) => shareFile(fileName, async (file) => file.write(text)),

  async pickFile(handleFile) {
    // iOS hands over a temporary copy of the user's file; a second copy is not needed.
    // Every type can be picked, so that a zip or a workbook gets its explanation.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return;
    const temporaryCopy = new File(asset.uri);
    try {
      await handleFile({
        name: asset.name,
        byteCount: temporaryCopy.size,
        readText: async () => new TextDecoder().decode(await temporaryCopy.bytes()),
      });
    } finally {
      temporaryCopy.delete();
    }
  },

  clearCache,
};
