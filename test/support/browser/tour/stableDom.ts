/** Runs in the page. A screen's body mounts after its first frame, and a dialog fades in. */
export function waitForStableDom() {
	const QUIET_PERIOD_MS = 100;
	return new Promise((resolve) => {
		let hasMutated = true;
		const observer = new MutationObserver(() => (hasMutated = true));
		observer.observe(document.body, { subtree: true, childList: true, attributes: true });
		function checkMutations() {
			if (!hasMutated) return resolve(observer.disconnect());
			hasMutated = false;
			setTimeout(() => requestIdleCallback(checkMutations, { timeout: 2_000 }), QUIET_PERIOD_MS);
		}
		checkMutations();
	});
}
