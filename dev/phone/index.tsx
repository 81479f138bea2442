import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { BACKEND_ADDRESS } from "@/dev/app/backendAddress";
import { createDevRemoteServices } from "@/dev/app/createDevRemoteServices";
import { DevRoot } from "@/dev/app/DevRoot";
import { phoneServices } from "@/phoneServices";
import { secureStorePersistence } from "@/services/auth/secureStorePersistence";

const services = {
  ...phoneServices,
  ...createDevRemoteServices(
    BACKEND_ADDRESS,
    secureStorePersistence,
    `development-build-on-${Platform.OS}`,
  ),
};

registerRootComponent(() => <DevRoot services={services} />);
