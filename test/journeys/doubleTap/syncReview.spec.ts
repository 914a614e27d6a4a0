import { randomUUID } from "node:crypto";
import { buildLostDeletion, buildLostValues } from "../../../domain/test/conflicts/builders";
import { ana, bea } from "../../support/browser/seedData";
import { byButton, byDialog, byDialogButton, createTapStep, testFlows } from "./steps";

/** Two alike conflicts, so that the second one's card slides under the finger. */
const buildConflictFlow = (buildConflictFor, ...steps) => ({
	records: {
		conflicts: [ana, bea].map((client) => ({
			...buildConflictFor(client),
			actionId: randomUUID(),
		})),
	},
	steps: [createTapStep("2 edits to review", "To review"), ...steps],
});

const buildLostNotes = (client) =>
	buildLostValues("clients", { ...client, notes: "Almond" }, ["notes"]);

const tapFirstOfTwo = (buttonName) => createTapStep(buttonName, byButton(buttonName));

testFlows({
	"Sync: Keep current version": buildConflictFlow(
		buildLostNotes,
		tapFirstOfTwo("Keep current version"),
	),
	"Sync: Use other version": buildConflictFlow(buildLostNotes, tapFirstOfTwo("Use other version")),
	"Sync: Restore client": buildConflictFlow(
		(client) => buildLostValues("clients", { ...client, id: randomUUID() }),
		tapFirstOfTwo("Restore client"),
	),
	"Sync: Delete anyway": buildConflictFlow(
		(client) => buildLostDeletion("clients", client),
		createTapStep("Delete anyway", byDialog(/^Delete/)),
		createTapStep(byDialogButton("Delete"), byButton("Delete anyway")),
	),
});
