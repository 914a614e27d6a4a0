import type { Platform } from "../services/platform";
import type { AppStore } from "../store/appStore.types";
import { requiredContext } from "./requiredContext";

export const [PlatformContext, usePlatform] = requiredContext<Platform>("The platform");
export const [AppStoreContext, useAppStore] = requiredContext<AppStore>("The device");
