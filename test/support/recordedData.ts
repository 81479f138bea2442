import { requireSetting } from "@/domain/settings";

export const recordedDataDirectory = requireSetting(
  "RECORDED_DATA_DIR",
  process.env.RECORDED_DATA_DIR,
);
