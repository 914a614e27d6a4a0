import {
	blanksByKind,
	fillTemplate,
	findCustomTemplate,
	listUnknownBlanks,
	planTemplate,
} from "../../src/messages/templates";
import { messageKinds } from "../../src/records/messageKinds";
import { buildBook, createEditContext } from "../builders";
import { applyPlan } from "../helpers";

const VALUES = {
	name: "Ana",
	date: "Friday",
	time: "10:00",
	services: "Gel nails",
	business: "Luna",
};

test.each([
	["{name}: {services} at {business}, {date} {time}", "Ana: Gel nails at Luna, Friday 10:00"],
	["{nombre}: {servicios} en {negocio}, {fecha} {hora}", "Ana: Gel nails en Luna, Friday 10:00"],
	["{ Name }, {NAME}!", "Ana, Ana!"],
	["{tip} {name :-}", "{tip} {name :-}"],
	["{constructor}", "{constructor}"],
])("the template %j gives %j", (template, expected) => {
	expect(fillTemplate(template, blanksByKind.reminder, VALUES)).toBe(expected);
});

test.each(["{date}", "$& $1"])("the client name %j is inserted as text", (name) => {
	expect(fillTemplate("Hi {name}", ["name"], { ...VALUES, name })).toBe(`Hi ${name}`);
});

test("unknown placeholders are reported", () => {
	expect(listUnknownBlanks("{name} {nmae} {hora} {tip}", blanksByKind.reminder)).toEqual([
		"{nmae}",
		"{tip}",
	]);
});

test("the birthday template does not accept a visit's blanks", () => {
	expect(listUnknownBlanks("{date} {time} {services}", blanksByKind.birthday)).toEqual([
		"{time}",
		"{services}",
	]);
});

test("saving each template keeps the others", () => {
	let book = buildBook();
	for (const kind of messageKinds) {
		book = applyPlan(book, planTemplate(book, createEditContext(), kind, kind));
	}
	expect(messageKinds.map((kind) => findCustomTemplate(book.owner, kind))).toEqual(messageKinds);
});

test("a template over the length limit is refused", () => {
	expect(planTemplate(buildBook(), createEditContext(), "moved", "a".repeat(1001))).toEqual({
		error: { template: "templateTooLong" },
	});
});
