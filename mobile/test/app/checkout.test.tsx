import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildAppointment, buildClient } from "../../../domain/test/builders";
import { launchSignedIn, listServerRecords, setUpPhoneTests } from "../setup/phoneApp";
import {
	advanceTime,
	getField,
	goBackNatively,
	pressButton,
	queryButton,
	queryHeading,
	setAppState,
} from "../setup/userActions";

setUpPhoneTests();

/** Advances no timers, so the autosave debounce is still pending afterwards. */
const typeText = (label, text) => fireEventAsync.changeText(getField(label), text);

beforeEach(async () => {
	const client = buildClient({ name: "Ana Test" });
	const visit = buildAppointment({
		clientId: client.id,
		start: "2027-01-07T10:00",
		status: "completed",
	});
	await launchSignedIn({ clients: [client], appointments: [visit] });
	await pressButton(/^Ana Test, /);
});

test("a note is saved after a pause in typing", async () => {
	await typeText("Note for next time", "Colour 214");
	await advanceTime(1_000);

	expect(listServerRecords("appointments")).toMatchObject([{ visitNote: "Colour 214" }]);
});

test("saving does not trim the text that is being typed", async () => {
	await typeText("Note for next time", "Colour ");
	await advanceTime(1_000);

	expect(getField("Note for next time").props.value).toBe("Colour ");
});

test("system back saves a pending note and closes checkout", async () => {
	await typeText("Note for next time", "Colour 214");
	await goBackNatively();

	expect(queryButton("Done")).toBeNull();
	expect(listServerRecords("appointments")).toMatchObject([{ visitNote: "Colour 214" }]);
});

test("system back asks before it drops an invalid price", async () => {
	await pressButton("Gel nails: $40.00");
	await typeText("New price", "forty");
	await goBackNatively();

	expect(queryHeading("Discard your changes?")).toBeVisible();
});

test("leaving the foreground saves a pending price before the debounce ends", async () => {
	await pressButton("Gel nails: $40.00");
	await typeText("New price", "35");
	await setAppState("background");

	expect(screen.getByLabelText("To pay: $35.00")).toBeVisible();
});
