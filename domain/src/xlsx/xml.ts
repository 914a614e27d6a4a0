import { SaxesParser } from "saxes";
import type { IncrementalTask } from "../csv/incrementalTask";

export type XmlAttributes = Record<string, string | undefined>;

/** Element names have no namespace prefix. */
interface XmlHandlers {
	onOpen?(name: string, attributes: XmlAttributes): void;
	/** `text` is the content of an element that has no child elements. */
	onClose?(name: string, text: string): void;
}

const CHUNK_LENGTH = 16_384;

function stripPrefix(name: string): string {
	return name.slice(name.indexOf(":") + 1);
}

/** Throws if `xml` is malformed. */
export function* parseXml(xml: string, handlers: XmlHandlers): IncrementalTask<void> {
	const parser = new SaxesParser();
	let text = "";
	parser.on("opentag", ({ name, attributes }) => {
		text = "";
		handlers.onOpen?.(stripPrefix(name), attributes);
	});
	parser.on("text", (content) => (text += content));
	parser.on("cdata", (content) => (text += content));
	parser.on("closetag", ({ name }) => handlers.onClose?.(stripPrefix(name), text));

	for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
		yield offset / xml.length;
		parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
	}
	parser.close();
}

/** Returns the attributes of each `name` element inside a `parentName` element. */
export function* listElements(
	xml: string,
	parentName: string,
	name: string,
): IncrementalTask<XmlAttributes[]> {
	const elements: XmlAttributes[] = [];
	let isInParent = false;
	yield* parseXml(xml, {
		onOpen(openedName, attributes) {
			if (openedName === parentName) isInParent = true;
			else if (isInParent && openedName === name) elements.push(attributes);
		},
		onClose(closedName) {
			if (closedName === parentName) isInParent = false;
		},
	});
	return elements;
}
