import { listMenuSections, sortByPopularity } from "../../src/services/menuSections";
import { planStarterMenu } from "../../src/services/planStarterMenu";
import { starterServices } from "../../src/services/starterMenus";
import {
	buildAppointment,
	buildBook,
	buildLine,
	buildService,
	createEditContext,
} from "../builders";
import { applyPlan, putRecord } from "../helpers";

const listNames = (services) => services.map(({ name }) => name);

test("a menu lists its groups, then other services, then add-ons", () => {
	const services = [
		{ name: "Art", addOn: true },
		{ name: "Wax" },
		{ name: "Gel", groupName: "uñas" },
		{ name: "Acrylic", groupName: "Uñas" },
		{ name: "Henna", groupName: "Cejas" },
		{ name: "Silk", groupName: "Old", archived: true },
	].map((fields) => buildService(fields));
	expect(
		listMenuSections(services).map((each) => [each.name || each.kind, ...listNames(each.services)]),
	).toEqual([
		["Cejas", "Henna"],
		["Uñas", "Acrylic", "Gel"],
		["ungrouped", "Wax"],
		["addOns", "Art"],
	]);
});

test("popularity counts appointments, not the repeats of an add-on", () => {
	const [art, gel] = [buildService({ name: "Art" }), buildService({ name: "Gel" })];
	const appointments = [[gel], [gel, art, art, art]].map((services) =>
		buildAppointment({
			start: "2027-01-05T10:00",
			services: services.map((each) => buildLine(each)),
		}),
	);
	expect(
		sortByPopularity([art, gel], buildBook({ appointments }).appointments, "2027-01-07"),
	).toEqual([gel, art]);
});

describe("a starter menu", () => {
	const buildChoice = (key, fields = {}) => ({
		key,
		name: key,
		groupName: "Hands",
		addOn: false,
		durationMin: 30,
		priceCents: 2000,
		...fields,
	});
	const planChoices = (book, ...choices) =>
		planStarterMenu(book, createEditContext(), choices, ["#111111", "#222222"]);

	test("has a distinct key for each service", () => {
		expect(new Set(starterServices.map(({ key }) => key)).size).toBe(starterServices.length);
	});

	test("gives each group one color", () => {
		const plan = planChoices(
			buildBook(),
			buildChoice("manicure"),
			buildChoice("infill"),
			buildChoice("pedicure", { groupName: "Feet" }),
		);
		expect(plan.map(({ record }) => record.color)).toEqual(["#111111", "#111111", "#222222"]);
	});

	test("saves nothing while a price is missing", () => {
		const plan = planChoices(
			buildBook(),
			buildChoice("manicure"),
			buildChoice("infill", { priceCents: null }),
		);
		expect(plan).toEqual({ error: { "infill.priceCents": "required" } });
	});

	test("skips a name that the book has", () => {
		const book = buildBook({ services: [buildService({ name: "MANICURE" })] });
		expect(planChoices(book, buildChoice("manicure"))).toEqual([]);
	});

	test("creates the same id on two devices", () => {
		const [[first], [second]] = [buildBook(), buildBook()].map((book) =>
			planChoices(book, buildChoice("manicure")),
		);
		expect(first.id).toBe(second.id);
	});

	test("does not overwrite a starter service that was renamed", () => {
		const [{ record }] = planChoices(buildBook(), buildChoice("manicure"));
		const book = putRecord(buildBook(), "services", { ...record, name: "Express" });
		const { services } = applyPlan(book, planChoices(book, buildChoice("manicure")));
		expect(listNames(services.all()).sort()).toEqual(["Express", "manicure"]);
	});
});
