import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { listBareStrings } from "./bareStrings";
import { nativePicker } from "./nativePicker";

/** Long enough for storage, requests and transitions, and well under a long poll. */
const STEP_DURATION_MS = 300;

export async function advanceTime(durationMs = STEP_DURATION_MS) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
	expect(listBareStrings()).toEqual([]);
}

export async function pressControl(role, name) {
	fireEvent.press(screen.getByRole(role, { name }));
	await advanceTime();
}

export const pressButton = (name) => pressControl("button", name);
export const openTab = (name) => pressControl("tab", name);
export const queryButton = (name) => screen.queryByRole("button", { name });
export const queryHeading = (name) => screen.queryByRole("heading", { name });

export function getField(label) {
	return screen.getAllByLabelText(label).find(({ type }) => type === "TextInput");
}

export async function fillFields(valuesByLabel) {
	for (const [label, value] of Object.entries(valuesByLabel)) {
		await fireEventAsync.changeText(getField(label), value);
		expect(listBareStrings()).toEqual([]);
	}
}

/** Sets the date or time field labelled `label` through the native picker. */
export async function pickValue(label, date) {
	await pressButton(new RegExp(`^${label}: `));
	await nativePicker.choose(date);
	await advanceTime();
}

export async function emitNativeEvent(name, payload) {
	await act(async () => DeviceEventEmitter.emit(name, payload));
	await advanceTime();
}

export const setAppState = (state) => emitNativeEvent("appStateDidChange", { app_state: state });
export const pressHardwareBack = () => emitNativeEvent("hardwareBackPress");

/** UIKit pops the screen unless `preventNativeDismiss` is set, and then reports which it did. */
async function swipeBack() {
	const topScreen = screen.UNSAFE_getAllByType("RNSScreen").at(-1);
	const eventName = topScreen.props.preventNativeDismiss ? "nativeDismissCancelled" : "dismissed";
	await fireEventAsync(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
	await advanceTime();
}

export const goBackNatively = Platform.select({ android: pressHardwareBack, ios: swipeBack });
