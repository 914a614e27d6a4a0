import { act, fireEvent, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";

/** Answers the open date or time picker from its native side, as the owner's taps would. */
export const nativePicker = Platform.select({
	ios: {
		async choose(date) {
			const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
			fireEvent(screen.UNSAFE_getByType("RNDateTimePicker"), "change", { nativeEvent });
			fireEvent.press(screen.getByRole("button", { name: "OK" }));
		},
		cancel: async () => fireEvent.press(screen.getByRole("button", { name: "Cancel" })),
	},
	android: {
		choose: (date) => closeDialog({ action: "dateSetAction", timestamp: date.getTime() }),
		cancel: () => closeDialog({ action: "dismissedAction" }),
	},
});

function closeDialog(result) {
	const dialog = [NativeModules.RNCDatePicker, NativeModules.RNCTimePicker].find(
		({ isOpen }) => isOpen,
	);
	return act(async () => dialog.close(result));
}
