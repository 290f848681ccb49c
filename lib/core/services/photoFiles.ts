/** The progress photos in the app's private directory, addressed by a record's `localFileName`. */
export interface PhotoFiles {
  /** Returns the `file://` URI of `localFileName`, whether or not the file exists yet. */
  getUri(localFileName: string): string;
  hasFile(localFileName: string): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  /** Deletes the file and its thumbnail. Succeeds if the file does not exist. */
  deleteFile(localFileName: string): Promise<void>;
  /** Deletes every photo, thumbnail and cached copy. */
  deleteAllFiles(): Promise<void>;
}
