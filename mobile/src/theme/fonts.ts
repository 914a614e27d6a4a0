import { loadAsync } from "expo-font";
import { IconSet } from "./iconSet";
import { fontFamily } from "./tokens";

export function loadFonts(): Promise<void> {
	return loadAsync({
		...IconSet.font,
		[fontFamily.regular]: require("../../assets/fonts/Inter-Regular.ttf"),
		[fontFamily.semiBold]: require("../../assets/fonts/Inter-SemiBold.ttf"),
		[fontFamily.bold]: require("../../assets/fonts/Inter-Bold.ttf"),
	});
}
