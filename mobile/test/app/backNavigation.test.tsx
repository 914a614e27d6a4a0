import { fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launchSignedIn, setUpPhoneTests } from "../setup/phoneApp";
import {
	advanceTime,
	fillFields,
	getField,
	pressButton,
	pressHardwareBack,
	queryHeading,
} from "../setup/userActions";

setUpPhoneTests();

/** UIKit pops the screen unless `preventNativeDismiss` is set, and then reports which it did. */
async function swipeBack() {
	const topScreen = screen.UNSAFE_getAllByType("RNSScreen").at(-1);
	const eventName = topScreen.props.preventNativeDismiss ? "nativeDismissCancelled" : "dismissed";
	await fireEventAsync(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
	await advanceTime();
}

const goBackNatively = Platform.select({ android: pressHardwareBack, ios: swipeBack });

beforeEach(async () => {
	await launchSignedIn();
	await pressButton("Add appointment");
});

test("system back closes an unchanged editor", async () => {
	await goBackNatively();

	expect(screen.getByText("No appointments this day")).toBeVisible();
});

test("system back from a changed draft asks first, and Keep editing keeps it", async () => {
	await fillFields({ Notes: "Almond shape" });
	await goBackNatively();
	await pressButton("Keep editing");

	expect(getField("Notes")).toHaveDisplayValue("Almond shape");
});

test("system back from a changed draft closes the editor on Discard", async () => {
	await fillFields({ Notes: "Almond shape" });
	await goBackNatively();
	await pressButton("Discard");

	expect(queryHeading("New appointment")).toBeNull();
	expect(screen.getByText("No appointments this day")).toBeVisible();
});

if (Platform.OS === "android") {
	test("the back button closes an open dialog, and not the screen beneath it", async () => {
		await fillFields({ Notes: "Almond shape" });
		await pressButton("Back");
		expect(queryHeading("Discard your changes?")).toBeVisible();
		await pressHardwareBack();

		expect(queryHeading("Discard your changes?")).toBeNull();
		expect(getField("Notes")).toHaveDisplayValue("Almond shape");
	});
}
