import { generateSalonBook, testLoginBook } from "@halfmoon/dev/sampleBook/testLogin";
import { findAccessibilityViolations } from "../support/browser/accessibility";
import { signUp } from "../support/browser/accounts";
import { buildConflictSeed } from "../support/browser/conflictSeed";
import { expect, test } from "../support/browser/fixtures";
import { tourTablet, tourTeam } from "../support/browser/teamTour";
import {
	commonTours,
	sampleBookTours,
	tourConflicts,
	tourSignedOutScreens,
} from "../support/browser/tour";

/** Polls, because text in a dialog that is still fading in fails the contrast rule. */
function createScreenCheck(page) {
	return async (screenName) => {
		// A screen's body mounts after its first frame.
		await page.evaluate(
			() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2_000 })),
		);
		await expect.poll(() => findAccessibilityViolations(page), screenName).toEqual([]);
	};
}

for (const colorScheme of ["light", "dark"]) {
	test.describe(`in the ${colorScheme} theme, axe finds no serious violation on`, () => {
		test.use({ colorScheme });
		test.slow();

		test("the signed-out screens", async ({ page }) => {
			await page.goto("/");
			await tourSignedOutScreens(page, createScreenCheck(page));
		});

		test("the screens of a new account", async ({ page }) => {
			await signUp(page);
			for (const runTour of Object.values(commonTours))
				await runTour(page, createScreenCheck(page));
		});

		test("the conflict cards", async ({ page, openBook }) => {
			await openBook(buildConflictSeed());
			await tourConflicts(page, createScreenCheck(page));
		});

		test("a salon's screens", async ({ page, openBook }) => {
			await openBook(generateSalonBook(new Date()));
			await tourTeam(page, createScreenCheck(page));
		});

		test("a tablet's split screens", async ({ page, openBook }) => {
			await page.setViewportSize({ width: 1133, height: 744 });
			await openBook(generateSalonBook(new Date()));
			await tourTablet(page, createScreenCheck(page));
		});

		for (const [tourName, runTour] of Object.entries({ ...commonTours, ...sampleBookTours })) {
			test(`the sample book's ${tourName} screens`, async ({ page, openBook }) => {
				await openBook(testLoginBook(new Date()));
				await runTour(page, createScreenCheck(page));
			});
		}
	});
}
