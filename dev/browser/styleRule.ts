export function addStyleRule(css: string): void {
	const styleSheet = new CSSStyleSheet();
	styleSheet.replaceSync(css);
	document.adoptedStyleSheets.push(styleSheet);
}
