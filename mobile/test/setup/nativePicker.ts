import { act, fireEvent, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";

/** The timestamp that a native picker in `timeZoneName` reports when it shows the local fields of `date`. */
function toNativeTimestamp(date, timeZoneName) {
	const offsetMs = timeZoneName === "UTC" ? date.getTimezoneOffset() * 60_000 : 0;
	return date.getTime() - offsetMs;
}

function getOpenDialog() {
	return [NativeModules.RNCDatePicker, NativeModules.RNCTimePicker].find(({ isOpen }) => isOpen);
}

/** Answers the open date or time picker from its native side, as the owner's taps would. */
export const nativePicker = Platform.select({
	ios: {
		getProps() {
			const { date, timeZoneName } = screen.UNSAFE_getByType("RNDateTimePicker").props;
			return { date: new Date(date), timeZoneName };
		},
		async choose(date) {
			const timestamp = toNativeTimestamp(date, this.getProps().timeZoneName);
			const nativeEvent = { timestamp, utcOffset: 0 };
			fireEvent(screen.UNSAFE_getByType("RNDateTimePicker"), "change", { nativeEvent });
			fireEvent.press(screen.getByRole("button", { name: "OK" }));
		},
		cancel: async () => fireEvent.press(screen.getByRole("button", { name: "Cancel" })),
	},
	android: {
		getProps() {
			const [{ value, timeZoneName }] = getOpenDialog().open.mock.lastCall;
			return { date: new Date(value), timeZoneName };
		},
		async choose(date) {
			const timestamp = toNativeTimestamp(date, this.getProps().timeZoneName);
			await act(async () => getOpenDialog().close({ action: "dateSetAction", timestamp }));
		},
		cancel: () => act(async () => getOpenDialog().close({ action: "dismissedAction" })),
	},
});
