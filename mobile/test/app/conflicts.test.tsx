import { screen } from "@testing-library/react-native";
import { buildClient } from "../../../domain/test/builders";
import { buildLostValues } from "../../../domain/test/conflicts/builders";
import { launchSignedIn, listServerRecords, setUpPhoneTests } from "../setup/phoneApp";
import { pressButton } from "../setup/userActions";

setUpPhoneTests();

test("the banner opens a conflict, whose resolution reaches the server", async () => {
	const client = buildClient({ notes: "Likes red" });
	const conflict = buildLostValues("clients", { ...client, notes: "Allergic" }, ["notes"]);
	await launchSignedIn({ clients: [client], conflicts: [conflict] });
	await pressButton("1 edit to review");
	expect(screen.getByText("Allergic")).toBeVisible();

	await pressButton("Keep both");
	expect(listServerRecords("clients")).toMatchObject([{ notes: "Likes red\nAllergic" }]);
	expect(listServerRecords("conflicts")).toEqual([]);
});
