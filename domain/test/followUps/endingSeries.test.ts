import { randomUUID } from "node:crypto";
import { buildBook, buildClient } from "../builders";
import { buildOnDays, listDays, markFirst } from "./helpers";

describe("a standing appointment", () => {
	const client = buildClient();
	function buildSeries(statuses, clients = [client]) {
		const seriesId = randomUUID();
		const appointments = ["2027-01-08", "2027-01-22", "2027-02-05"].flatMap((day, index) =>
			buildOnDays([day], { seriesId, clientId: client.id, status: statuses[index] ?? "scheduled" }),
		);
		return buildBook({ clients, appointments });
	}

	test("is running out four weeks before its last date", () => {
		expect(listDays(buildSeries([]), "seriesEnding", "2027-01-07T12:00")).toEqual([]);
		expect(listDays(buildSeries([]), "seriesEnding")).toEqual(["2027-02-05"]);
	});

	test("is still running out if only its last date was cancelled", () => {
		expect(listDays(buildSeries(["scheduled", "scheduled", "cancelled"]), "seriesEnding")).toEqual([
			"2027-02-05",
		]);
	});

	test("can still be extended on the day that its last visit is completed", () => {
		expect(
			listDays(
				buildSeries(["completed", "completed", "completed"]),
				"seriesEnding",
				"2027-02-05T15:00",
			),
		).toEqual(["2027-02-05"]);
	});

	test("is not listed once the rest of it was cancelled", () => {
		expect(listDays(buildSeries(["scheduled", "cancelled", "cancelled"]), "seriesEnding")).toEqual(
			[],
		);
	});

	test("is not listed once its client is deleted", () => {
		expect(
			listDays(
				buildSeries(["completed", "completed", "completed"], []),
				"seriesEnding",
				"2027-02-05T15:00",
			),
		).toEqual([]);
	});

	test("is not listed once the owner lets it end", () => {
		expect(
			listDays(markFirst(buildSeries([]), "seriesEnding"), "seriesEnding", "2027-02-05T09:00"),
		).toEqual([]);
	});
});
