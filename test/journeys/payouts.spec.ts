import { buildCommissionRate, buildTeamMember } from "../../domain/test/builders";
import { findAccessibilityViolations } from "../support/browser/accessibility";
import {
	downloadText,
	fillFields,
	getButton,
	getDialog,
	getGroup,
	getRadio,
	getSwitch,
	goBack,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { closeCheckout } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	bea,
	brows,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";

const [kim, noor] = ["Kim", "Noor"].map((name) => buildTeamMember({ name }));
const buildSalonSeed = (appointments) =>
	buildSeed({
		teamMembers: [kim, noor],
		commissionRates: [buildCommissionRate({ memberId: kim.id, basisPoints: 4000 })],
		appointments,
	});
const buildTippedVisit = () =>
	buildCompletedAppointment(ana, 0, "10:00", { memberId: kim.id, tipCents: 500 });

async function openPayout(page, name) {
	await openTab(page, "Finance");
	await pressButton(page, /^Payouts/);
	await openCard(page, name);
}

test.describe("a payout", () => {
	test.beforeEach(async ({ page, openBook }) => {
		await openBook(buildSalonSeed([buildTippedVisit()]));
		await openPayout(page, "Kim");
	});

	test("is shared as a CSV file and as text", async ({ page }) => {
		expect(await downloadText(page, "Export CSV")).toContain("Ana Test,Gel nails,40,40,16,5,0,21");
		await pressButton(page, "Share as text");
		await expect(getDialog(page, "Share sheet")).toContainText("To pay: $21.00");
	});

	test("is due again after Undo", async ({ page }) => {
		await pressButton(page, "Mark as paid");
		await expect(getGroup(page, "Already paid: −$21.00")).toBeVisible();
		await pressButton(page, "Undo");
		await expect(getGroup(page, "To pay: $21.00")).toBeVisible();
	});

	test("shows a later edit as a difference, which can be settled", async ({ page }) => {
		await pressButton(page, "Mark as paid");
		await openCard(page, "Ana Test");
		await getRadio(page, "None").click();
		await closeCheckout(page);
		await expect(getGroup(page, "Overpaid: $5.00")).toBeVisible();
		await expect(getGroup(page, "Ana Test")).toContainText("Paid $21.00, now $16.00");
		await pressButton(page, "Mark as settled");
		await expect(getGroup(page, "To pay: $0.00")).toBeVisible();
	});

	test("and the list of payouts have no accessibility violations", async ({ page }) => {
		await getButton(page, "Mark as paid").waitFor();
		expect(await findAccessibilityViolations(page)).toEqual([]);
		await goBack(page);
		await getGroup(page, "Noor").waitFor();
		expect(await findAccessibilityViolations(page)).toEqual([]);
	});
});

test("a new commission leaves earlier visits at their rate", async ({ page, openBook }) => {
	const earlierVisit = buildCompletedAppointment(bea, -7, "10:00", { memberId: kim.id });
	await openBook(buildSalonSeed([earlierVisit, buildTippedVisit()]));
	await openTab(page, "Business");
	await pressButton(page, "Team");
	await openCard(page, "Kim");
	await pressButton(page, /^Commission/);
	await fillFields(page, { "Commission (%)": "50" });
	await pressButton(page, "Save");
	await expect(getButton(page, /^Commission.*50%/)).toBeVisible();
	await goBack(page);
	await openPayout(page, "Kim");
	await expect(getGroup(page, "Ana Test")).toContainText("50% of $40.00: $20.00");
	await pressButton(page, "Previous period");
	await expect(getGroup(page, "Bea Test")).toContainText("40% of $40.00: $16.00");
});

test("two visits are checked out with one payment, one receipt and a tip each", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSalonSeed([
			buildAppointmentFor(ana, 0, "10:00", { memberId: kim.id }),
			buildAppointmentFor(ana, 0, "11:00", { memberId: noor.id, service: brows }),
		]),
	);
	await pressButton(page, /^Ana Test, .*Gel nails/);
	await pressButton(page, "Mark completed");
	await getSwitch(page, /^Check out together/).click();
	await expect(getGroup(page, "To pay: $60.00")).toBeVisible();
	await getRadio(page, "Card").click();
	for (const [name, amount] of Object.entries({ Kim: "7", Noor: "3.50" })) {
		await getRadio(page.getByRole("radiogroup", { name: `Tip · ${name}` }), "Other tip").click();
		await page.getByLabel("Tip amount").last().fill(amount);
	}
	await pressButton(page, "Share receipt");
	await expect(getDialog(page, "Share sheet")).toHaveText(
		/Gel nails · Kim: \$40\.00\s+Brows · Noor: \$20\.00\s+Total: \$60\.00\s+Card: \$60\.00\s+Tip · Kim: \$7\.00\s+Tip · Noor: \$3\.50/,
	);
});

test("a week's payout leads to an earlier week that is unpaid", async ({ page, openBook }) => {
	const earlierVisit = buildCompletedAppointment(bea, -7, "10:00", { memberId: kim.id });
	await openBook(buildSalonSeed([earlierVisit, buildTippedVisit()]));
	await openTab(page, "Finance");
	await pressButton(page, /^Payouts/);
	await expect(getGroup(page, "Kim")).toContainText("$16.00 unpaid from earlier");
	await openCard(page, "Kim");
	await expect(getGroup(page, "To pay: $21.00")).toBeVisible();
	await pressButton(page, /^\$16.00 unpaid from earlier/);
	await expect(getGroup(page, "To pay: $16.00")).toBeVisible();
	await pressButton(page, "Mark as paid");
	await goBack(page);
	await expect(getGroup(page, "Kim")).not.toContainText("unpaid");
});
