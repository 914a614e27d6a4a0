import { buildTeamMember, buildWaitlistEntry } from "../../domain/test/builders";
import {
	getAgendaCard,
	getButton,
	getCheckbox,
	getDialog,
	getGroup,
	getRadio,
	goBack,
	openCard,
	pressButton,
} from "../support/browser/actions";
import {
	goToDay,
	saveEditor,
	selectClient,
	setAppointmentStatus,
	toggleService,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { trackInput } from "../support/browser/inputCounts";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildSeed,
	gelNails,
	getDay,
} from "../support/browser/seedData";
import { goOffline } from "../support/browser/syncActions";

const kim = buildTeamMember({ name: "Kim" });
const anaEntry = buildWaitlistEntry({
	clientId: ana.id,
	serviceIds: [gelNails.id],
	firstDay: getDay(1),
	lastDay: getDay(1),
	startTime: "10:00",
	endTime: "10:30",
});

const getBanner = (page) => page.getByRole("region", { name: "Who fits" });

/** Bea holds tomorrow's 10:00, the only time that suits Ana. */
const buildWaitingSeed = ({ teamMembers = [], memberId = null } = {}) =>
	buildSeed({
		teamMembers,
		appointments: [buildAppointmentFor(bea, 1, "10:00", { memberId })],
		waitlistEntries: [{ ...anaEntry, memberId }],
	});

async function openFindTime(page) {
	await pressButton(page, "More");
	await pressButton(page, "Find a time");
	await toggleService(page, "Gel nails");
}

async function cancelTomorrowsVisit(page) {
	await goToDay(page, 1);
	await setAppointmentStatus(page, "Bea Test", "Cancel appointment");
}

const searchCases = {
	alone: { teamMembers: [], tapCount: 7, timeSuffix: "" },
	"for one of a team": { teamMembers: [kim], tapCount: 8, timeSuffix: " with Kim" },
};

for (const [name, { teamMembers, tapCount, timeSuffix }] of Object.entries(searchCases)) {
	test(`answering Thursday or Friday after 4 takes ${tapCount} taps, offline and ${name}`, async ({
		page,
		openBook,
	}) => {
		await openBook(buildSeed({ teamMembers }));
		await goOffline(page);
		const getInputCounts = await trackInput(page);

		await openFindTime(page);
		for (const member of teamMembers) await getRadio(page, member.name).tap();
		await getCheckbox(page, "Thursday").tap();
		await getCheckbox(page, "Friday").tap();
		await getRadio(page, "After 4").tap();
		await getButton(page, "Share").tap();

		await expect(getDialog(page, "Share sheet")).toContainText(
			new RegExp(`Thu, [^:]+: 4:00\\sPM${timeSuffix}, 5:00\\sPM${timeSuffix}`),
		);
		expect(await getInputCounts()).toEqual({ tapCount, typedFieldCount: 0 });
	});
}

test("a found time is booked with its services and person", async ({ page, openBook }) => {
	await openBook(buildSeed({ teamMembers: [kim] }));
	await openFindTime(page);
	await getRadio(page, "Kim").tap();
	await getButton(page, /, 5:00\sPM$/)
		.last()
		.tap();
	await selectClient(page, "Ana Test");
	await saveEditor(page);
	await pressButton(page, "Show");

	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/5:00–6:00\sPM.*Gel nails/);
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Kim/);
});

const salons = { alone: {}, "with a team": { teamMembers: [kim], memberId: kim.id } };

for (const [name, salon] of Object.entries(salons)) {
	test(`offering a cancelled slot takes 2 more taps, offline and ${name}`, async ({
		page,
		openBook,
	}) => {
		await openBook(buildWaitingSeed(salon));
		await goOffline(page);
		await cancelTomorrowsVisit(page);
		const getInputCounts = await trackInput(page);

		await getButton(getBanner(page), "Offer").tap();
		await getButton(page, "Message Ana Test").tap();

		const composer = getDialog(page, "SMS to +12025550100");
		await expect(composer).toContainText(/Hi Ana.*10:00\sAM/);
		expect(await getInputCounts()).toEqual({ tapCount: 2, typedFieldCount: 0 });
		await pressButton(composer, "Send");
		await expect(getGroup(page, "Ana Test")).toContainText("Offered");
	});
}

test("time freed on another device is shown at once and in Follow-ups", async ({
	page,
	openBook,
	openDevice,
}) => {
	await cancelTomorrowsVisit(await openDevice(await openBook(buildWaitingSeed())));

	await pressButton(getBanner(page), "Not now");
	await expect(getBanner(page)).toBeHidden();
	await pressButton(page, "Follow-ups: 1");
	await pressButton(page, /^10:00\sAM is free.*1 waiting client fits/);
	await expect(getButton(page, "Book Ana Test")).toBeVisible();
});

test("booking a waiting client ends her entry, and Undo restores it", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed({ waitlistEntries: [anaEntry] }));
	await pressButton(page, /^Follow-ups/);
	await pressButton(page, /^10:00\sAM is free/);
	await pressButton(page, "Book Ana Test");
	await pressButton(page, "See the waitlist");
	await expect(page.getByText("Nobody is waiting")).toBeVisible();

	await pressButton(page, "Undo");
	await expect(getGroup(page, "Ana Test")).toContainText("Gel nails");
});

test("a search becomes a waitlist entry, which can be removed", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openFindTime(page);
	await getCheckbox(page, "Friday").tap();
	await getRadio(page, "Morning").tap();
	await pressButton(page, /Add to the waitlist$/);
	await selectClient(page, "Ana Test");
	await pressButton(page, "Add to the waitlist");
	await expect(getButton(page, "Share")).toBeVisible();
	await goBack(page);
	await pressButton(page, /^Follow-ups/);
	await pressButton(page, /^Waitlist/);
	await expect(getGroup(page, "Ana Test")).toContainText(/Gel nails.*Fri · Before 12:00\sPM/);

	await openCard(page, "Ana Test");
	await pressButton(page, "Take off the waitlist");
	await expect(page.getByText("Nobody is waiting")).toBeVisible();
});

test("a client who asked for a sooner time is moved into a cancelled slot", async ({
	page,
	openBook,
}) => {
	const appointments = [buildAppointmentFor(bea, 1, "10:00"), buildAppointmentFor(ana, 9, "14:00")];
	await openBook(buildSeed({ appointments }));
	await goToDay(page, 9);
	await getAgendaCard(page, "Ana Test").click();
	await pressButton(page, "Sooner, if possible");
	await pressButton(page, "Add to the waitlist");
	await expect(getButton(page, "Waiting for a sooner time")).toBeVisible();
	await goBack(page);

	await cancelTomorrowsVisit(page);
	await pressButton(getBanner(page), "Offer");
	await pressButton(page, "Move Ana Test");
	await goBack(page);

	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/10:00–11:00\sAM/);
});
