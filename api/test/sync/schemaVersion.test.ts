import { SCHEMA_VERSION } from "@halfmoon/domain/wire/messages";
import { buildAppointment, buildClient, buildLine } from "../../../domain/test/builders";
import { buildAction, buildCreation } from "../support/actions";
import { outcomeOf, signUp } from "../support/calls";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const NEWER_QUERY = `?schemaVersion=${SCHEMA_VERSION + 1}`;

let ana;
beforeEach(async () => void (ana = await signUp(api)));

function putAsNewerApp(fields) {
	const appointment = { ...buildAppointment(), ...fields };
	return ana.send(`PUT /appointments/${appointment.id}${NEWER_QUERY}`, appointment);
}

test.each([
	["field", { roomName: "Back room" }],
	["nested field", { services: [{ ...buildLine(), shade: "Plum" }] }],
	["value", { status: "waitlisted" }],
])("a newer app's unknown %s is rejected and not dropped", async (_, fields) => {
	expect(await outcomeOf(putAsNewerApp(fields))).toBe("409 server_outdated");
	expect(await ana.book()).toEqual({});
});

test("a newer app's write applies if its unknown fields are null", async () => {
	const { body } = await putAsNewerApp({ roomName: null });
	expect(body).toMatchObject({ applied: true, schemaVersion: SCHEMA_VERSION });
});

test("a newer app's batch stops at an unknown collection", async () => {
	const actions = ["clients", "rooms"].map((kind) =>
		buildAction(buildCreation(kind, buildClient())),
	);
	const { body } = await ana.send(`POST /sync/batch${NEWER_QUERY}`, { actions });
	expect(body).toMatchObject({ appliedCount: 1, error: { code: "server_outdated" } });
});
