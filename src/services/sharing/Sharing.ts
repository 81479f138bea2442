export type Sharing = {
  /** Offers `csv` as the file `fileName`. Resolves also if the user cancels. */
  shareCsvFile(fileName: string, csv: string): Promise<void>;
  /** Deletes the app's own copy of every file that it has offered. */
  deleteSharedFiles(): Promise<void>;
};
