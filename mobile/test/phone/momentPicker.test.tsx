import { fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform, StyleSheet } from "react-native";
import { PaperProvider } from "react-native-paper";
import { MomentPicker } from "../../src/components/phone/MomentPicker";
import { LocaleContext } from "../../src/context/LocaleContext";
import { createTranslator } from "../../src/localization/translator";
import { nativePicker } from "../setup/nativePicker";

jest.useFakeTimers();

const { RNCDatePicker, RNCTimePicker } = NativeModules;
const chosen = new Date(2027, 0, 21, 12);
const onPick = jest.fn();
const onCancel = jest.fn();

// Every draw makes new handlers, as a screen's does.
const picker = (props) => (
	<LocaleContext value={{ t: createTranslator("en") }}>
		<PaperProvider>
			<MomentPicker
				mode="date"
				title="Date"
				value="2027-01-07"
				locale="es-MX"
				uses24Hours
				weekStartsOn={1}
				onPick={(date) => onPick(date)}
				onCancel={() => onCancel()}
				{...props}
			/>
		</PaperProvider>
	</LocaleContext>
);

test("gives the chosen date to the handler of the latest draw", async () => {
	const outdated = jest.fn();
	render(picker({ onPick: outdated }));
	screen.rerender(picker());
	await nativePicker.choose(chosen);

	expect(onPick.mock.calls).toEqual([["2027-01-21"]]);
	expect(outdated).not.toHaveBeenCalled();
	expect(onCancel).not.toHaveBeenCalled();
});

test("shows a time in UTC, so that no zone's offset applies", () => {
	render(picker({ mode: "time", value: "09:30" }));
	const { date, timeZoneName } = nativePicker.getProps();

	expect(timeZoneName).toBe("UTC");
	expect(date.toISOString()).toContain("T09:30");
});

test.each(["00:00", "10:00", "23:45"])("returns the picked time %s", async (time) => {
	render(picker({ mode: "time", value: "09:30" }));
	await nativePicker.choose(new Date(`2021-01-12T${time}`));

	expect(onPick.mock.calls).toEqual([[time]]);
});

test("Cancel changes nothing", async () => {
	render(picker());
	await nativePicker.cancel();

	expect(onCancel).toHaveBeenCalledTimes(1);
	expect(onPick).not.toHaveBeenCalled();
});

if (Platform.OS === "android") {
	test("opens one dialog however often a sync redraws the screen", () => {
		render(picker());
		screen.rerender(picker());
		screen.rerender(picker({ value: "2027-06-01" }));

		expect(RNCDatePicker.open).toHaveBeenCalledTimes(1);
		expect(RNCDatePicker.open).toHaveBeenCalledWith(expect.objectContaining({ firstDayOfWeek: 1 }));
		expect(RNCDatePicker.dismiss).not.toHaveBeenCalled();
	});

	test("closes the dialog, without an answer, when its screen goes away", async () => {
		render(picker({ mode: "time", value: "09:30" }));
		expect(RNCTimePicker.open).toHaveBeenCalledWith(expect.objectContaining({ is24Hour: true }));
		await screen.unmountAsync();

		expect(RNCTimePicker.isOpen).toBe(false);
		expect(onCancel).not.toHaveBeenCalled();
	});

	test("a dialog that fails to open counts as cancelled", async () => {
		RNCDatePicker.open.mockRejectedValueOnce(new Error("Not attached to an Activity"));
		render(picker());
		await jest.advanceTimersByTimeAsync(0);

		expect(onCancel).toHaveBeenCalledTimes(1);
	});
} else {
	const wheels = () => screen.UNSAFE_getByType("RNDateTimePicker");

	test("turned wheels hold through a redraw, and answer nothing until OK", () => {
		render(picker());
		fireEvent(wheels(), "change", { nativeEvent: { timestamp: chosen.getTime() } });
		screen.rerender(picker());

		expect(wheels().props.date).toBe(chosen.getTime());
		expect(onPick).not.toHaveBeenCalled();
	});

	test("the dialog's maxHeight is in points, because Paper's iOS wrapper is content-sized", () => {
		render(picker());
		const { maxHeight } = StyleSheet.flatten(screen.getByTestId("modal-surface").props.style);
		expect(maxHeight).toEqual(expect.any(Number));
	});

	test("shows times in the app's language and the phone's hour cycle", () => {
		render(picker({ mode: "time", value: "09:30" }));
		expect(wheels().props).toMatchObject({ displayIOS: "spinner", locale: "es_MX@hours=h23" });
	});
}
