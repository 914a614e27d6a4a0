import { validateInput } from "../../src/records/validate";
import { resetConfirmSchema, signInSchema, signUpSchema } from "../../src/wire/credentials";

const valid = { email: "ana@example.com", password: "plum lacquer", code: "01234567" };

test.each([
	" Ana@Example.COM ",
	"\u202aana@example.com\u202c\n",
	"Ana Test <ana@example.com>",
	"mailto:ana@example.com",
	"ana＠example．com",
])("reads the email %j", (email) => {
	expect(validateInput(signInSchema, { ...valid, email }).value.email).toBe("ana@example.com");
});

test.each(["o'hara+nails@mail.example.com", "josé@uñas.example"])("keeps %s", (email) => {
	expect(validateInput(signInSchema, { ...valid, email }).value.email).toBe(email);
});

test.each([
	["  ", "required"],
	["ana", "emailInvalid"],
	["ana@example", "emailInvalid"],
	["ana@example,com", "emailInvalid"],
	["ana@example.com, bea@example.com", "emailInvalid"],
	["ana@example.com\r\nBcc: bea@example.com", "emailInvalid"],
	[`${"a".repeat(250)}@example.com`, "emailInvalid"],
])("refuses the email %j", (email, problem) => {
	expect(validateInput(signInSchema, { ...valid, email }).errors).toEqual({ email: problem });
});

test.each(["0123 4567", " 0123-4567.\n", "０１２３４５６７", "0123\u00a04567"])(
	"reads the code %j",
	(code) => {
		expect(validateInput(resetConfirmSchema, { ...valid, code }).value.code).toBe("01234567");
	},
);

test("a code with a digit missing is refused before it costs a try", () => {
	const { errors } = validateInput(resetConfirmSchema, { ...valid, code: "0123456" });
	expect(errors).toEqual({ code: "invalid" });
});

test.each([
	["a".repeat(7), false],
	["a".repeat(8), true],
	["💅".repeat(4), false],
	["💅".repeat(128), true],
	["a".repeat(129), false],
])("a new password is 8 to 128 characters (%#)", (password, ok) => {
	const { errors } = validateInput(signUpSchema, { ...valid, password });
	expect(errors).toEqual(ok ? undefined : { password: "passwordLength" });
});

test("a password keeps its spaces, and reads the same from any keyboard", () => {
	const { value } = validateInput(signInSchema, { ...valid, password: " un\u0303as " });
	expect(value.password).toBe(" uñas ");
});
