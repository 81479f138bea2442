import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Sharing } from "@/services/sharing/Sharing";

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

export const phoneSharing: Sharing = {
  async shareCsvFile(fileName, csv) {
    getExportDirectory().create({ idempotent: true });
    // Not deleted here: on Android, the receiving app reads it after the sheet closes.
    const file = new File(getExportDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(csv);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
  async deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
