/** Plain DOM, for what stands outside the app as the phone's own screens do. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
	tag: Tag,
	css: string,
	...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
	const node = document.createElement(tag);
	node.style.cssText = css;
	node.append(...children);
	return node;
}

export const SYSTEM_LOOK =
	"color-scheme: light dark; background: Canvas; color: CanvasText; font: 16px/1.4 system-ui, sans-serif;";
