import path from "node:path";
import { testLoginBook } from "@halfmoon/dev/sampleBook/testLogin";
import { createAccount, signIn } from "../support/browser/accounts";
import { getGroup, openTab, pickValue, pressButton } from "../support/browser/actions";
import { phone } from "../support/browser/chromium";
import { setClock, shareClock } from "../support/browser/clock";
import { pointAtApi } from "../support/browser/preview";
import { runWithStack } from "../support/browser/stack";
import { spaceClickTimestamps } from "../support/browser/tapTiming";

process.env.TZ = phone.timezoneId;

const OUTPUT_DIRECTORY = path.join(__dirname, "../../docs/screenshots");
const ANIMATION_TIMEOUT_MS = 800;
// A fixed time makes the sample book, and so each image, reproducible.
const LOCAL_TIME = "2026-11-19T11:40";

async function captureScreenshots({ browser, preview, api }) {
	const context = await browser.newContext({
		...phone,
		baseURL: preview.url,
		deviceScaleFactor: 2,
	});
	await pointAtApi(context, api.url);
	await spaceClickTimestamps(context);
	await setClock(LOCAL_TIME);
	await shareClock(context);
	const page = await context.newPage();

	async function captureScreen(name, colorScheme) {
		await page.emulateMedia({ colorScheme });
		await page.mouse.move(0, 0);
		await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
		await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
	}

	await signIn(page, await createAccount(api, testLoginBook(new Date(LOCAL_TIME))));
	await captureScreen("day", "dark");
	await pressButton(page, "Week");
	await captureScreen("week", "light");
	await openTab(page, "Finance");
	await captureScreen("finance", "light");

	await openTab(page, "Agenda");
	await pressButton(page, "Add appointment");
	await getGroup(page, "Likely next").getByRole("button").first().click();
	await pickValue(page, "Start", "14:00");
	await getGroup(page, "When")
		.getByRole("radiogroup")
		.evaluate((element) => element.scrollIntoView({ block: "end" }));
	await captureScreen("editor", "dark");
}

runWithStack(captureScreenshots);
