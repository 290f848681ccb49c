import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceDocuments } from '@/lib/core/services/documents';

const mockContentsByUri = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create = jest.fn();
    write(text) {
      mockContentsByUri.set(this.uri, text);
    }
    async bytes() {
      return Buffer.from(mockContentsByUri.get(this.uri));
    }
    async move(destination) {
      destination.write(mockContentsByUri.get(this.uri));
      this.delete();
    }
    delete() {
      for (const uri of mockContentsByUri.keys()) {
        if (uri.startsWith(this.uri)) mockContentsByUri.delete(uri);
      }
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

let sharedFiles;

beforeEach(() => {
  mockContentsByUri.clear();
  sharedFiles = [];
  shareAsync.mockImplementation(async (uri) => sharedFiles.push([uri, mockContentsByUri.get(uri)]));
  printToFileAsync.mockImplementation(async ({ html, width }) => {
    mockContentsByUri.set('cache/Print/random.pdf', `${html} at ${width} pt`);
    return { uri: 'cache/Print/random.pdf' };
  });
});

test("the share sheet gets the PDF under its name, on the region's paper", async () => {
  await deviceDocuments.sharePdf('Report.pdf', 'report');
  expect(sharedFiles).toEqual([['cache/SharedDocuments/Report.pdf', 'report at 595 pt']]);
});

test('no copy remains after sharing', async () => {
  await deviceDocuments.sharePdf('Report.pdf', 'report');
  expect(mockContentsByUri.size).toBe(0);
});

test('no copy remains when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('No view controller'));
  await expect(deviceDocuments.shareCsv('Records.csv', 'Date')).rejects.toThrow();
  expect(mockContentsByUri.size).toBe(0);
});

test("the picker's copy is readable and then removed", async () => {
  mockContentsByUri.set('inbox/weight.csv', 'Date');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'inbox/weight.csv', name: 'weight.csv' }] });
  let text;
  await deviceDocuments.pickFile(async (file) => void (text = await file.readText()));
  expect(text).toBe('Date');
  expect(mockContentsByUri.size).toBe(0);
});
