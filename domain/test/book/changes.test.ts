import {
	applyChanges,
	invertChanges,
	createPutChange,
	createRemoveChange,
} from "../../src/book/changes";
import { buildBook, buildClient, buildAppointment } from "../builders";

test("a move to another month leaves one copy and shares what it did not touch", () => {
	const [moved, still] = [buildAppointment(), buildAppointment({ start: "2026-05-01T10:00" })];
	const book = buildBook({ appointments: [moved, still] });
	const next = applyChanges(book, [
		createPutChange("appointments", buildAppointment({ id: moved.id, start: "2027-03-01T10:00" })),
	]);

	expect([...next.appointments.shards.keys()].sort()).toEqual(["2026-05", "2027-03"]);
	expect(next.appointments.size).toBe(2);
	expect(next.appointments.shards.get("2026-05")).toBe(book.appointments.shards.get("2026-05"));
	expect(next.clients).toBe(book.clients);
	expect(book.appointments.get(moved.id)).toBe(moved);
});

test("the inverse of some changes brings the book back", () => {
	const [edited, deleted] = [buildClient(), buildClient()];
	const book = buildBook({ clients: [edited, deleted] });
	const changes = [
		createPutChange("clients", { ...edited, name: "Bea" }),
		createRemoveChange("clients", deleted.id),
		createPutChange("clients", buildClient()),
		createPutChange("owner", { ...book.owner, theme: "dark" }),
	];
	const back = applyChanges(applyChanges(book, changes), invertChanges(book, changes));

	expect(new Set(back.clients.all())).toEqual(new Set([edited, deleted]));
	expect(back.owner).toBe(book.owner);
});
