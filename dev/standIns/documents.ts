import type { Documents } from '@/lib/core/services/documents';

import type { StandInOptions } from './options';

function downloadText(fileName: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
}

function chooseBrowserFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** A download stands in for the share sheet, and the report's HTML for its PDF. `share=fail` fails. */
export function createStandInDocuments({ controls }: StandInOptions): Documents {
  const shareText = async (fileName: string, text: string): Promise<void> => {
    if (controls.get('share') === 'fail') throw new Error('Simulated share failure');
    downloadText(fileName, text);
  };
  return {
    sharePdf: (fileName, html) => shareText(`${fileName}.html`, html),
    shareCsv: shareText,
    async pickFile(handleFile) {
      const file = await chooseBrowserFile();
      if (!file) return;
      await handleFile({ name: file.name, byteCount: file.size, readText: () => file.text() });
    },
    // A download leaves nothing in the app.
    clearCache: () => Promise.resolve(),
  };
}
