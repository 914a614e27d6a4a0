import type { Book } from "../book/book";
import type { EditContext, Plan } from "../book/changes";
import { planEdit, type Edit } from "../book/edit";
import { toLocalDate, type Day } from "../calendar/days";
import type { FieldErrors } from "../records/problems";

const TWO_DIGIT_YEAR = /^\d\d-/;
const FOUR_DIGIT_YEAR = /^\d{4}-/;

/** Gives `YY-MM-DD` the latest century that does not put it after `today`. */
function expandYear(birthday: string, today: Day): string {
	if (!TWO_DIGIT_YEAR.test(birthday)) return birthday;
	return `20${birthday}` <= today ? `20${birthday}` : `19${birthday}`;
}

/** Checks only a birthday that this edit changes, so that a stored one never blocks a save. */
export function planClientEdit(
	book: Book,
	context: EditContext,
	edit: Edit<"clients">,
): Plan<FieldErrors> {
	if (typeof edit.fields.birthday !== "string") return planEdit(book, context, edit);

	const today = toLocalDate(context.now);
	const birthday = expandYear(edit.fields.birthday, today);
	const plan = planEdit(book, context, { ...edit, fields: { ...edit.fields, birthday } });
	if (!FOUR_DIGIT_YEAR.test(birthday) || birthday <= today) return plan;
	const otherErrors = "error" in plan ? plan.error : {};
	return { error: { ...otherErrors, birthday: "birthdayInFuture" } };
}
