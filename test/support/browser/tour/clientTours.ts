import { getSwitch, openCard, pressButton } from "../actions";
import { chooseFile } from "../importActions";

export async function tourClients(app) {
	const { page, t } = app;
	await app.openTab("Clients");
	await app.visitScreen("clients");
	await app.openScreen("transfer.importClients", "client-import");
	await app.pressButton("transfer.chooseContacts");
	// The preview's stand-ins for system dialogs are not translated.
	await pressButton(page, "Allow");
	await app.openScreen("transfer.selectAll", "import-contacts");
	await app.visitChildScreen("transfer.showPreview", "import-preview");
	await app.goBack();
	await app.goBack();
	await app.pressButton("clients.add");
	await getSwitch(page, t("clients.birthday")).click();
	await app.visitScreen("client-new");
	await app.goBack();
}

export async function tourClientFileImport(app) {
	const headers = ["name", "phone", "birthday"].map((role) => app.t(`transfer.roles.${role}`));
	await app.openTab("Clients");
	await app.pressButton("transfer.importClients");
	await chooseFile(
		app.page,
		"clients.csv",
		`${headers.join()}\nZuleika Test,202 555 0111,03/04/1990\n`,
		app.t,
	);
	await app.findButton(app.matchPrefix("transfer.add")).waitFor();
	await app.visitScreen("file-preview");
	await app.visitChildScreen(app.matchPrefix("transfer.columns"), "file-columns");
	await app.pressButton(app.matchPrefix("transfer.add"));
	await app.findButton("common.done").waitFor();
	await app.visitScreen("file-imported");
}

/** Requires `buildCheckoutSeed`. */
export async function tourClientAccount(app) {
	await app.openTab("Clients");
	await openCard(app.page, "Ana Test");
	await app.openScreen(app.matchText("payments.statementHint"), "client-account");
	await app.visitChildScreen("payments.actions.transfer", "credit-transfer");
	await app.goBack();
	await app.openScreen("clientMerge.open", "merge-picker");
	await app.page
		.getByRole("button", { name: /^Bea Test/ })
		.last()
		.click();
	await app.findButton("clientMerge.merge").waitFor();
	await app.visitScreen("merge-preview");
}
