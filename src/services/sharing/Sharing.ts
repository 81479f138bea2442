export type Sharing = {
  /** Offers `csv` as the file `fileName`. Resolves also if the user cancels. */
  shareCsvFile(fileName: string, csv: string): Promise<void>;
};
