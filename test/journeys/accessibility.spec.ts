import path from "node:path";
import { generateSalonBook, testLoginBook } from "@halfmoon/dev/sampleBook/testLogin";
import { findAccessibilityViolations } from "../support/browser/accessibility";
import { signIn, signUp } from "../support/browser/accounts";
import { phone } from "../support/browser/chromium";
import { buildConflictSeed } from "../support/browser/conflictSeed";
import { expect, test } from "../support/browser/fixtures";
import {
	tourAccount,
	tourAppLock,
	tourConflicts,
	tourSettings,
	tourSignedOutScreens,
} from "../support/browser/tour/accountTours";
import {
	tourAgenda,
	tourAppointments,
	tourOpenings,
	tourReminders,
	tourSeriesDraft,
} from "../support/browser/tour/agendaTours";
import {
	tourBusiness,
	tourBusinessRecords,
	tourFinance,
	tourStarterMenu,
} from "../support/browser/tour/businessTours";
import {
	tourClientAccount,
	tourClientFileImport,
	tourClients,
} from "../support/browser/tour/clientTours";
import {
	buildCrowdedSeed,
	tourCrowdedFinance,
	tourCrowdedRecords,
	tourFollowUpLists,
} from "../support/browser/tour/crowdedTours";
import { createTourDriver } from "../support/browser/tour/driver";
import { buildMinimalSeed, tourEmptyRecords } from "../support/browser/tour/emptyTours";
import { saveScreenshots } from "../support/browser/tour/screenshots";
import { waitForStableDom } from "../support/browser/tour/stableDom";
import {
	buildCheckoutSeed,
	tourCheckout,
	tourTablet,
	tourTeam,
} from "../support/browser/tour/teamTours";
import { findTextFaults } from "../support/browser/tour/textFaults";

const VIEWPORTS = {
	small: { width: 320, height: 640 },
	phone: phone.viewport,
	tablet: { width: 1133, height: 744 },
};
const REGIONS = {
	en: { locale: "en-US", currency: "USD" },
	es: { locale: "es-ES", currency: "EUR" },
	pt: { locale: "pt-BR", currency: "BRL" },
};

// TOUR_VARIANTS lists language-viewport-theme triples. TOUR_SCREENSHOTS is an output directory.
const { TOUR_VARIANTS = "pt-small-light,en-phone-dark", TOUR_SCREENSHOTS } = process.env;

/** Tours that work on any book, including an empty one. Each ends on a tab. */
const commonTours = {
	agenda: tourAgenda,
	clients: tourClients,
	finance: tourFinance,
	business: tourBusiness,
	settings: tourSettings,
	account: tourAccount,
};
const sampleBookTours = {
	...commonTours,
	appointments: tourAppointments,
	openings: tourOpenings,
	reminders: tourReminders,
	records: tourBusinessRecords,
	series: tourSeriesDraft,
	lock: tourAppLock,
};

for (const variant of TOUR_VARIANTS.split(",")) {
	const [language, viewportName, colorScheme] = variant.split("-");
	const { locale, currency } = REGIONS[language];
	const setCurrency = (seed) => ({ ...seed, settings: { ...seed.settings, currency } });
	// The tours of these two books save nothing, so a worker's tests share one account for each.
	let sampleLogin;
	let salonLogin;

	function createDriver(page, bookName) {
		return createTourDriver(page, language, async (screenName) => {
			await page.evaluate(waitForStableDom);
			if (TOUR_SCREENSHOTS) {
				await saveScreenshots(
					page,
					path.join(TOUR_SCREENSHOTS, variant, `${bookName}-${screenName}`),
				);
			}
			expect.soft(await findTextFaults(page, language), screenName).toEqual([]);
			expect.soft(await findAccessibilityViolations(page), screenName).toEqual([]);
		});
	}

	async function openAccount(page, login, bookName) {
		const app = createDriver(page, bookName);
		await signIn(page, login, app.t);
		return app;
	}

	test.describe(`${variant}: no axe violation, overflow, clipped or untranslated text on`, () => {
		test.use({ locale, colorScheme, viewport: VIEWPORTS[viewportName] });
		test.slow();

		test("the signed-out screens", async ({ page }) => {
			await page.goto("/");
			await tourSignedOutScreens(createDriver(page, "welcome"));
		});

		test("the screens of a new account", async ({ page }) => {
			const app = createDriver(page, "empty");
			await signUp(page, app.t);
			await tourStarterMenu(app);
			for (const runTour of Object.values(commonTours)) await runTour(app);
		});

		for (const [tourName, runTour] of Object.entries(sampleBookTours)) {
			test(`the sample book's ${tourName} screens`, async ({ page, createAccount }) => {
				sampleLogin ??= await createAccount(setCurrency(testLoginBook(new Date())));
				await runTour(await openAccount(page, sampleLogin, "sample"));
			});
		}

		test("a salon's screens", async ({ page, createAccount }) => {
			salonLogin ??= await createAccount(setCurrency(generateSalonBook(new Date())));
			await tourTeam(await openAccount(page, salonLogin, "salon"));
		});

		test("a tablet's split screens", async ({ page, createAccount }) => {
			await page.setViewportSize(VIEWPORTS.tablet);
			salonLogin ??= await createAccount(setCurrency(generateSalonBook(new Date())));
			await tourTablet(await openAccount(page, salonLogin, "salon"));
		});

		for (const [title, bookName, buildSeed, runTour] of [
			["the conflict cards", "seeded", buildConflictSeed, tourConflicts],
			["the checkout screens", "seeded", buildCheckoutSeed, tourCheckout],
			["a client's account and merge screens", "seeded", buildCheckoutSeed, tourClientAccount],
			["the screens of records without history", "empty", buildMinimalSeed, tourEmptyRecords],
			["the import of a client file", "seeded", buildMinimalSeed, tourClientFileImport],
			["every follow-up list", "crowded", buildCrowdedSeed, tourFollowUpLists],
			["records with long names", "crowded", buildCrowdedSeed, tourCrowdedRecords],
			["finance with large amounts", "crowded", buildCrowdedSeed, tourCrowdedFinance],
		]) {
			test(title, async ({ page, createAccount }) => {
				const login = await createAccount(setCurrency(buildSeed()));
				await runTour(await openAccount(page, login, bookName));
			});
		}
	});
}
