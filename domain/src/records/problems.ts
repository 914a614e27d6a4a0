/** Why a field was refused. The API sends these keys and the app translates them. */
export const problemKeys = [
	"required",
	"invalid",
	"nameTooLong",
	"notesTooLong",
	"shortTextTooLong",
	"unitTooLong",
	"templateTooLong",
	"phoneInvalid",
	"emailInvalid",
	"passwordLength",
	"passwordCommon",
	"birthdayInFuture",
	"dateInvalid",
	"dateOutsideMonth",
	"timeInvalid",
	"endBeforeStart",
	"endMismatch",
	"currencyUnknown",
	"numberInvalid",
	"numberAmbiguous",
	"tooManyDecimals",
	"wholeAmountRequired",
	"thirdDecimal",
	"minutesInvalid",
	"durationRange",
	"cleanupRange",
	"priceRange",
	"amountRange",
	"aboveZero",
	"exceedsBill",
	"exceedsCredit",
	"exceedsDebt",
	"exceedsRefundable",
	"belowRefunded",
	"clientRequired",
	"sameClient",
	"beforeSale",
	"recordChanged",
	"supplyDeleted",
	"percentRange",
	"quantityRange",
	"servicesRequired",
	"tooManyServices",
	"tooManySupplies",
	"teamFull",
] as const;

export type ProblemKey = (typeof problemKeys)[number];

/** Problems by field path, such as `name` or `services.0.durationMin`. */
export type FieldErrors = Record<string, ProblemKey>;

/** Stands in a record for typed text that could not be read, so one check reports every field. */
export class InputProblem {
	constructor(readonly key: ProblemKey) {}
}
