import { buildClient, buildService } from "../../domain/test/builders";
import {
	fillFields,
	getAgendaCard,
	getGroup,
	getHeading,
	getRadio,
	goBack,
	openCard,
	openTab,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import {
	closeCheckout,
	expandRow,
	fillNewAppointment,
	openClientDetail,
	saveEditor,
	startCheckout,
} from "../support/browser/bookingActions";
import { setClock } from "../support/browser/clock";
import { expect, test } from "../support/browser/fixtures";
import { pickClient, savePayment } from "../support/browser/paymentActions";
import { goOffline } from "../support/browser/syncActions";

const VISIT_DAY = "2021-01-12";
const bookings = [
	{ client: "Lucía", time: "09:00", service: "Acrylic nails", priceCents: 6000 },
	{ client: "Hana", time: "10:00", service: "Spa pedicure", priceCents: 4500 },
	{ client: "Carla", time: "11:00", service: "Mani and pedi", priceCents: 5500 },
	{ client: "Mia", time: "12:00", service: "Gel nails", priceCents: 4000 },
	{ client: "Ivy", time: "13:00", service: "French manicure", priceCents: 4000 },
];
const records = {
	clients: bookings.map(({ client }) => buildClient({ name: client })),
	services: bookings.map(({ service, priceCents }) =>
		buildService({ name: service, durationMin: 60, priceCents }),
	),
};

async function expectFigures(scope, valuesByLabel) {
	for (const [label, value] of Object.entries(valuesByLabel)) {
		await expect(getGroup(scope, `${label}: ${value}`).first()).toBeVisible();
	}
}

async function expectBalance(page, clientName, text) {
	await openClientDetail(page, clientName);
	await expect(getGroup(page, "Account")).toContainText(text);
	await goBack(page);
}

async function takeDeposit(page, clientName, payment) {
	await getAgendaCard(page, clientName).click();
	await pressButton(page, "Deposit");
	await savePayment(page, payment);
	await goBack(page);
}

test("a month of deposits, a voucher, a split payment and a debt adds up", async ({
	page,
	openBook,
}) => {
	await setClock("2021-01-05T10:00", page);
	await openBook({ records });
	await goOffline(page);

	await test.step("January 5: five bookings and two deposits", async () => {
		await pickValue(page, "Go to date", VISIT_DAY);
		for (const { client, time, service } of bookings) {
			await fillNewAppointment(page, client, time, service);
			await saveEditor(page);
		}
		await takeDeposit(page, "Lucía", { amount: "20", method: "Transfer" });
		await takeDeposit(page, "Ivy", { amount: "15", method: "Cash" });
	});

	await test.step("January 8: a gift voucher", async () => {
		await setClock("2021-01-08T10:00", page);
		await openTab(page, "Finance");
		await pressButton(page, /^Sales and payments/);
		await pressButton(page, "Gift voucher");
		await pickClient(page, "Mia");
		await savePayment(page, { amount: "100", method: "Card" });
		await goBack(page);
	});

	await test.step("January 12: four checkouts and a no-show", async () => {
		await setClock(`${VISIT_DAY}T15:00`, page);
		await openTab(page, "Agenda");
		await startCheckout(page, "Lucía");
		await pressButton(page, "Add product");
		await fillFields(page, { Product: "Cuticle oil", "Price each": "8" });
		await saveEditor(page);
		await expectFigures(page, { "To pay": "$48.00" });
		await getRadio(page, "Card").click();
		await getRadio(page, /^\$10(\.00)?$/).click();
		await closeCheckout(page);

		await startCheckout(page, "Hana");
		await page.getByLabel("Split", { exact: true }).click();
		await fillFields(page, { Cash: "20" });
		await getRadio(page, "Card").click();
		await closeCheckout(page);

		await startCheckout(page, "Carla");
		await page.getByLabel("Pays later", { exact: true }).click();
		await closeCheckout(page);

		await startCheckout(page, "Mia");
		await pressButton(page, "Use credit");
		await closeCheckout(page);

		await getAgendaCard(page, "Ivy").click();
		await pressButton(page, "No-show");
		await pressButton(page, "Keep it as a fee");
	});

	await test.step("January 12: the close-out", async () => {
		await openTab(page, "Finance");
		await pressButton(page, "Today's close-out");
		await expectFigures(page, {
			Received: "$93.00",
			Cash: "$20.00",
			Card: "$73.00 + $10.00 in tips",
		});
		await goBack(page);
	});

	await test.step("January 31: the balances", async () => {
		await setClock("2021-01-31T18:00", page);
		await expectBalance(page, "Mia", "$60.00 credit");
		await expectBalance(page, "Carla", "Owes $55.00");
	});

	await test.step("February 2: a debt is received, and is no revenue", async () => {
		await setClock("2021-02-02T10:00", page);
		await openTab(page, "Agenda");
		await pressButton(page, /^Follow-ups/);
		await pressButton(page, / owes? you/);
		await pressButton(getGroup(page, "Carla"), "Collect");
		await savePayment(page, { method: "Cash" });
		await goBack(page);
		await goBack(page);
		await openTab(page, "Finance");
		await expect(getHeading(page, "February 2021")).toBeVisible();
		await expectFigures(page, { Revenue: "$0.00", Received: "$55.00", Cash: "$55.00" });
	});

	await test.step("January's figures", async () => {
		await pressButton(page, "Previous month");
		await expectFigures(page, { Revenue: "$200.00", Completed: "4" });
		await expect(page.getByText("Average ticket $50.00")).toBeVisible();
		await expectFigures(page, {
			Products: "$8.00",
			Fees: "$15.00",
			"Tips, on top": "$10.00",
			Profit: "$223.00",
		});
		await expectFigures(page, {
			Received: "$228.00",
			Cash: "$35.00",
			Card: "$173.00 + $10.00 in tips",
			Transfer: "$20.00",
		});
		await expectFigures(page, { "Credit and deposits held": "$60.00", "Owed to you": "$55.00" });
		await pressButton(page, "Reports");
		await expectFigures(page, { "Lost to no-shows": "$25.00 (1)" });
	});

	await test.step("a team member on 40% is given Lucía's and Carla's visits", async () => {
		await goBack(page);
		await openTab(page, "Business");
		await pressButton(page, "Team");
		await pressButton(page, "New team member");
		await fillFields(page, { Name: "Bea" });
		await pressButton(page, /^Commission/);
		await fillFields(page, { "Commission (%)": "40" });
		await pickValue(page, "Applies from", "2021-01-01");
		await pressButton(page, "Save");
		await expect(getHeading(page, "Team member")).toBeVisible();
		await goBack(page);

		await openTab(page, "Agenda");
		await pickValue(page, "Go to date", VISIT_DAY);
		for (const clientName of ["Lucía", "Carla"]) {
			await getAgendaCard(page, clientName).click();
			await pressButton(page, "Edit visit");
			await expandRow(page, "With");
			await getRadio(page, "Bea").click();
			await pressButton(page, "Save");
			await pressButton(page, "Book anyway");
			await closeCheckout(page);
		}
	});

	await test.step("January's commission and payout", async () => {
		await openTab(page, "Finance");
		await expectFigures(page, { Commission: "−$46.00", Profit: "$177.00" });
		await pressButton(page, /^Payouts/);
		await getRadio(page, "Month").click();
		await pressButton(page, "Previous period");
		await openCard(page, "Bea");
		await expectFigures(getGroup(page, "Summary"), {
			Commission: "$46.00",
			Tips: "$10.00",
			"To pay": "$56.00",
		});
	});
});
