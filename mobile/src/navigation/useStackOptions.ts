import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useIsTablet } from "../theme/breakpoints";

const PHONE_OPTIONS = { headerShown: false, orientation: "portrait_up" } as const;
// Not "all", which on Android ignores the system's rotation lock.
const TABLET_OPTIONS = { headerShown: false, orientation: "default" } as const;

/** The orientation is set at run time because Android's manifest has one value for all devices. */
export function useStackOptions(): NativeStackNavigationOptions {
	return useIsTablet() ? TABLET_OPTIONS : PHONE_OPTIONS;
}
