import type { Sharing } from "@/services/sharing/Sharing";

/** Downloads the file in place of the phone's share sheet. */
export const browserSharing: Sharing = {
  async shareCsvFile(fileName, csv) {
    const link = document.createElement("a");
    link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(csv)}`;
    link.download = fileName;
    link.click();
  },
  deleteSharedFiles: async () => undefined,
};
