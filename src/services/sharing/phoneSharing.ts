import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Sharing } from "@/services/sharing/Sharing";

export const phoneSharing: Sharing = {
  async shareCsvFile(fileName, csv) {
    // Left for the system to purge: on Android, the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(csv);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
};
