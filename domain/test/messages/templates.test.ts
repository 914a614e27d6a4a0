import { fillTemplate, unknownBlanks } from "../../src/followUps/templates";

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
	["{price} {name :-}", "{price} {name :-}"],
	["{constructor}", "{constructor}"],
])("the template %j gives %j", (template, expected) => {
	expect(fillTemplate(template, VALUES)).toBe(expected);
});

test.each(["{date}", "$& $1"])("the client name %j is inserted as text", (name) => {
	expect(fillTemplate("Hi {name}", { ...VALUES, name })).toBe(`Hi ${name}`);
});

test("unknown placeholders are reported", () => {
	expect(unknownBlanks("{name} {nmae} {hora} {price}")).toEqual(["{nmae}", "{price}"]);
});
