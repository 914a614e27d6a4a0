import { element, SYSTEM_LOOK } from "./element";

interface SystemDialog {
	title: string;
	body: string;
	accept: string;
	decline?: string;
}

/** Stands in for one of the phone's own sheets, above all that the app draws. True if accepted. */
export function showSystemDialog({ title, body, accept, decline }: SystemDialog): Promise<boolean> {
	const buttons = (decline ? [decline, accept] : [accept]).map((label) => {
		const button = element(
			"button",
			"flex: 1; min-height: 44px; border: 1px solid GrayText; border-radius: 10px; background: none; color: inherit; font: inherit; cursor: pointer",
			label,
		);
		button.onclick = () => dialog.close(label);
		return button;
	});
	const dialog = element(
		"dialog",
		`${SYSTEM_LOOK} width: 280px; padding: 20px; border: 1px solid GrayText; border-radius: 16px; overflow-wrap: anywhere`,
		element("h2", "margin: 0; font-size: 18px", title),
		element("p", "white-space: pre-wrap", body),
		element("div", "display: flex; gap: 8px", ...buttons),
		element(
			"p",
			"margin-bottom: 0; font-size: 12px",
			"Preview only: a phone shows its own screen.",
		),
	);
	dialog.ariaLabel = title;

	// The app's modals close when Escape is released, so that release has to end here.
	dialog.onkeydown = (event) => {
		if (event.key === "Escape") event.preventDefault();
	};
	dialog.onkeyup = (event) => {
		event.stopPropagation();
		if (event.key === "Escape") dialog.close();
	};

	document.body.append(dialog);
	dialog.showModal();
	return new Promise((resolve) => {
		dialog.onclose = () => {
			dialog.remove();
			resolve(dialog.returnValue === accept);
		};
	});
}
