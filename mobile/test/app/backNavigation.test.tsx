import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launchSignedIn, setUpPhoneTests } from "../setup/phoneApp";
import {
	fillFields,
	getField,
	goBackNatively,
	pressButton,
	pressHardwareBack,
	queryHeading,
} from "../setup/userActions";

setUpPhoneTests();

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
