import { element, SYSTEM_LOOK } from "./element";

const LOCK = "halfmoon.activeTab";
/** On a reload, the page before this one takes a moment to let go. */
const PATIENCE_MS = 300;

/** Tabs share one storage, so only one may run the app. Resolves when it is this tab's turn. */
export async function becomeActiveTab(): Promise<void> {
	const notice = element(
		"main",
		`${SYSTEM_LOOK} position: fixed; inset: 0; align-content: center; padding: 32px; text-align: center`,
		element("h1", "font-size: 20px", "Halfmoon is open in another tab"),
		element(
			"p",
			"",
			"Close that tab to carry on here, or use a private window as a second device.",
		),
	);
	const timer = setTimeout(() => document.body.append(notice), PATIENCE_MS);

	await new Promise<void>((granted) => {
		void navigator.locks.request(LOCK, () => {
			granted();
			// Never settles, so the lock is held until the tab closes.
			return new Promise(() => {});
		});
	});
	clearTimeout(timer);
	notice.remove();
}
