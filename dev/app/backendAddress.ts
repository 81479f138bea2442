import { type BackendAddress, DEV_PORTS, LOOPBACK_HOST } from "@/dev/backend/config";

export const BACKEND_ADDRESS: BackendAddress = {
  host: process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST,
  ports: DEV_PORTS,
};
