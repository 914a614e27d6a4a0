import { isSamePhone } from "../clients/duplicates";
import { textSeparators } from "../conflicts/joinTexts";
import type { Client } from "../records/client";
import { foldText } from "../text/clean";

const textFields = ["alert", "notes"] as const;
const singleValueFields = ["name", "phone", "birthday"] as const;

type TextField = (typeof textFields)[number];
type SingleValueField = (typeof singleValueFields)[number];

/** A name, phone or birthday, one part of an alert, or one line of the notes. */
interface Detail {
	field: TextField | SingleValueField;
	value: string;
}

/** Writes a second name, phone or birthday as a line of the notes. */
export type NoteLineFormatter = (field: SingleValueField, value: string) => string;

function splitText(client: Client, field: TextField): string[] {
	const parts = client[field]?.split(textSeparators[field] ?? "\n") ?? [];
	return parts.map((part) => part.trim()).filter(Boolean);
}

function appendText(client: Client, field: TextField, text: string): Client {
	return { ...client, [field]: [client[field], text].filter(Boolean).join(textSeparators[field]) };
}

function listDetails(client: Client): Detail[] {
	return [
		...textFields.flatMap((field) => splitText(client, field).map((value) => ({ field, value }))),
		...singleValueFields.flatMap((field) => (client[field] ? { field, value: client[field] } : [])),
	];
}

/** True if `line` is `value`, with or without a label before it. */
function isNoteLineOf(line: string, value: string | null): boolean {
	return value !== null && (line === value || line.endsWith(`: ${value}`));
}

function hasDetail(client: Client, { field, value }: Detail): boolean {
	if (field === "alert") return splitText(client, field).map(foldText).includes(foldText(value));
	if (splitText(client, "notes").some((line) => isNoteLineOf(line, value))) return true;
	switch (field) {
		case "name": {
			const words = foldText(client.name).split(" ");
			return foldText(value)
				.split(" ")
				.every((word) => words.includes(word));
		}
		case "phone":
			return client.phone !== null && isSamePhone(client.phone, value);
		case "birthday":
			return client.birthday?.endsWith(value.replace(/^--/, "")) ?? false;
		case "notes":
			// A merge in the opposite direction wrote the client's own values into the duplicate's notes.
			return isNoteLineOf(value, client.name) || isNoteLineOf(value, client.phone);
	}
}

function listMissingDetails(client: Client, duplicate: Client): Detail[] {
	return listDetails(duplicate).filter((detail) => !hasDetail(client, detail));
}

function addDetail(
	client: Client,
	{ field, value }: Detail,
	formatLine: NoteLineFormatter,
): Client {
	if (field === "alert" || field === "notes") return appendText(client, field, value);
	const addsBirthYear = field === "birthday" && client.birthday === value.replace(/^\d{4}/, "-");
	if (client[field] === null || addsBirthYear) return { ...client, [field]: value };
	return appendText(client, "notes", formatLine(field, value));
}

/** `client` with every detail of `duplicate` that she lacks. The result may exceed a text limit. */
export function combineClients(
	client: Client,
	duplicate: Client,
	formatLine: NoteLineFormatter,
): Client {
	return listMissingDetails(client, duplicate).reduce(
		(combined, detail) => addDetail(combined, detail, formatLine),
		client,
	);
}

/** Adds what a device that had not seen the merge gave to `duplicate`. Returns `client` if nothing. */
export function addLaterDetails(client: Client, duplicate: Client): Client {
	const omittedValues = client.omittedDetails?.split("\n") ?? [];
	return listMissingDetails(client, duplicate)
		.filter(({ value }) => !omittedValues.includes(value))
		.reduce((combined, detail) => addDetail(combined, detail, (_field, value) => value), client);
}

/** Records the details of `duplicates` that `client` is saved without, so that they stay out. */
export function omitMissingDetails(client: Client, duplicates: readonly Client[]): Client {
	const details = duplicates.flatMap((duplicate) => listMissingDetails(client, duplicate));
	const values = new Set(details.map(({ value }) => value));
	return { ...client, omittedDetails: [...values].join("\n") || null };
}
