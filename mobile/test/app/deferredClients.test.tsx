import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildClient } from "../../../domain/test/builders";
import { MIN_DEFERRED_RECORDS } from "../../src/services/sync/database/deferredRecords";
import { launchSignedIn, restartApp, setUpPhoneTests } from "../setup/phoneApp";
import { advanceTime, queryButton, queryHeading } from "../setup/userActions";

setUpPhoneTests();

describe("the Clients tab, opened before the deferred clients are read", () => {
	beforeEach(async () => {
		const clients = Array.from({ length: MIN_DEFERRED_RECORDS }, () => buildClient());
		await launchSignedIn({ clients });
		await restartApp();
		await fireEventAsync.press(screen.getByRole("tab", { name: "Clients" }));
		await advanceTime(50);
	});

	test("shows no count until they are read", async () => {
		expect(queryHeading(/^\d+ clients?$/)).toBeNull();
		await advanceTime();
		expect(queryHeading(`${MIN_DEFERRED_RECORDS} clients`)).toBeVisible();
	});

	test("shows a spinner instead of the empty state", () => {
		expect(queryButton("New client")).toBeNull();
		expect(screen.getByLabelText("Loading")).toBeVisible();
	});
});
