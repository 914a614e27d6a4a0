import type { Platform } from "../services/platform";
import type { Device } from "../store/device.types";
import { requiredContext } from "./requiredContext";

export const [PlatformContext, usePlatform] = requiredContext<Platform>("The platform");
export const [DeviceContext, useDevice] = requiredContext<Device>("The device");
