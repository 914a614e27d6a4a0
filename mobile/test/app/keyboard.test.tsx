import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { launchSignedIn, setUpPhoneTests } from "../setup/phoneApp";
import { fillFields, openTab, pressButton } from "../setup/userActions";

setUpPhoneTests();

const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

beforeEach(() => launchSignedIn());

test("a dialog dismisses the keyboard that would cover its buttons", async () => {
	await pressButton("Add appointment");
	await fillFields({ Notes: "Almond shape" });
	await pressButton("Back");

	expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("scrolling a list dismisses the keyboard that would cover its last rows", async () => {
	await openTab("Clients");
	fireEvent(screen.UNSAFE_getByType(FlashList.type), "scrollBeginDrag");

	expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
