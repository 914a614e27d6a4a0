import type { ComponentType } from "react";
import { Platform } from "react-native";
import type { MomentPickerProps } from "../../services/platform";
import { AndroidMomentPicker } from "./AndroidMomentPicker";
import { IosMomentPicker } from "./IosMomentPicker";

export const MomentPicker: ComponentType<MomentPickerProps> =
	Platform.OS === "android" ? AndroidMomentPicker : IosMomentPicker;
