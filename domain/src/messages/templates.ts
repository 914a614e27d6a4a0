import type { Book } from "../book/book";
import type { EditContext, Plan } from "../book/changes";
import { planEdit } from "../book/edit";
import { noticeKinds, type MessageKind } from "../records/messageKinds";
import type { Owner } from "../records/owner";
import type { FieldErrors } from "../records/problems";
import { foldText } from "../text/clean";
import type { Language } from "../text/languages";

/** Each blank's word in each language. A template may use any of them, whatever the app's language. */
export const blankWords = {
	name: { en: "name", es: "nombre", pt: "nome" },
	date: { en: "date", es: "fecha", pt: "data" },
	time: { en: "time", es: "hora", pt: "hora" },
	services: { en: "services", es: "servicios", pt: "serviços" },
	person: { en: "person", es: "persona", pt: "profissional" },
	price: { en: "price", es: "precio", pt: "preço" },
	deposit: { en: "deposit", es: "anticipo", pt: "sinal" },
	amount: { en: "amount", es: "importe", pt: "valor" },
	business: { en: "business", es: "negocio", pt: "negócio" },
} as const satisfies Record<string, Record<Language, string>>;

export type Blank = keyof typeof blankWords;

const VISIT_BLANKS: Blank[] = ["name", "date", "time", "services", "person", "business"];
const BOOKING_BLANKS: Blank[] = [...VISIT_BLANKS, "price", "deposit"];

/** The blanks that each kind of message has a value for. */
export const blanksByKind: Record<MessageKind, readonly Blank[]> = {
	reminder: BOOKING_BLANKS,
	booked: BOOKING_BLANKS,
	moved: BOOKING_BLANKS,
	handedOver: BOOKING_BLANKS,
	late: BOOKING_BLANKS,
	cancelled: VISIT_BLANKS,
	opening: [...VISIT_BLANKS, "price"],
	comeBack: VISIT_BLANKS,
	birthday: ["name", "date", "business"],
	debt: ["name", "amount", "business"],
};

const IN_BRACES = /\{[^{}]*\}/g;

function findBlank(braced: string, blanks: readonly Blank[]): Blank | undefined {
	const word = foldText(braced.slice(1, -1).trim());
	return blanks.find((blank) =>
		Object.values<string>(blankWords[blank]).map(foldText).includes(word),
	);
}

/** Fills only `blanks`, in one pass, so that a client called "{date}" keeps her name. */
export function fillTemplate(
	template: string,
	blanks: readonly Blank[],
	values: Record<Blank, string>,
): string {
	return template.replace(IN_BRACES, (braced) => {
		const blank = findBlank(braced, blanks);
		return blank ? values[blank] : braced;
	});
}

export function listUnknownBlanks(template: string, blanks: readonly Blank[]): string[] {
	return (template.match(IN_BRACES) ?? []).filter((braced) => !findBlank(braced, blanks));
}

/** The owner's wording for `kind`, or null if she uses the default. */
export function findCustomTemplate(owner: Owner, kind: MessageKind): string | null {
	return { ...owner.templates, ...owner.noticeTemplates }[kind] ?? null;
}

/** Sets the wording of `kind` and keeps the others. A null `template` restores the default. */
export function planTemplate(
	book: Book,
	context: EditContext,
	kind: MessageKind,
	template: string | null,
): Plan<FieldErrors> {
	const { owner } = book;
	const fieldName = noticeKinds.some((each) => each === kind) ? "noticeTemplates" : "templates";
	const fields = { [fieldName]: { ...owner[fieldName], [kind]: template } };
	const plan = planEdit(book, context, { kind: "owner", originalRecord: owner, fields });
	return "error" in plan
		? { error: { template: Object.values(plan.error)[0] ?? "invalid" } }
		: plan;
}
