import { AccessibilityInfo, Appearance } from "react-native";
import { addStyleRule } from "./styleRule";

/** react-native-web lacks these two methods. Neither has an effect that a page could show. */
function defineMissingMethods(): void {
	Appearance.setColorScheme = () => {};
	AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
}

/** On a phone, a multiline `TextInput` grows with its text. A `textarea` scrolls instead. */
function growMultilineInputs(): void {
	addStyleRule("textarea { field-sizing: content; }");
}

/** On a phone, a `Switch` inside an accessible row takes no focus of its own. */
function hideNestedSwitchInputs(): void {
	addStyleRule("[role=switch] input { display: none; }");
}

/** Makes react-native-web's components and modules behave as React Native's do. */
export function emulatePhoneComponents(): void {
	defineMissingMethods();
	growMultilineInputs();
	hideNestedSwitchInputs();
}
