import { Router, type Request } from "express";
import * as z from "zod/mini";
import * as field from "@halfmoon/domain/records/fields";
import { batchLimits, batchSchema, type ActionRequest } from "@halfmoon/domain/wire/actions";
import { pullQuerySchema } from "@halfmoon/domain/wire/pullQuery";
import { ApiError } from "../application/apiError";
import type { Dependencies } from "../application/dependencies";
import { pullPageJson } from "../application/sync/pull";
import { writeBatch } from "../application/sync/write";
import { readBatchBody } from "./middleware/jsonBody";
import { authorizeRequest, parseBody, parseQuery } from "./request";
import { sendJsonFragments } from "./sendJson";

const waitQuerySchema = z.object({ since: field.instant });

/** More than fit in a batch's bytes if each is a valid record. */
const MAX_DEPENDENCIES = 10_000;

const batchOutlineSchema = z.object({
	actions: z.array(
		z.object({ writes: z.array(z.unknown()), dependencies: z._default(z.array(z.unknown()), []) }),
	),
});

/** Counts the writes before validating any. */
function parseBatch(request: Request): ActionRequest[] {
	const { actions } = parseBody(request, batchOutlineSchema);
	const writeCount = actions.flatMap(({ writes }) => writes).length;
	const dependencyCount = actions.flatMap(({ dependencies }) => dependencies).length;
	if (writeCount > batchLimits.writes || dependencyCount > MAX_DEPENDENCIES) {
		throw new ApiError("too_large");
	}
	return parseBody(request, batchSchema).actions;
}

export function createSyncRouter(dependencies: Dependencies): Router {
	const { database, changeWaiter } = dependencies;
	return Router()
		.get("/", async (request, response) => {
			const access = await authorizeRequest(request, database);
			const query = parseQuery(request, pullQuerySchema);
			sendJsonFragments(response, await pullPageJson(database, access, query));
		})
		.get("/wait", async (request, response) => {
			const disconnection = new AbortController();
			response.on("close", () => disconnection.abort());
			const { caller } = await authorizeRequest(request, database);
			const { since } = parseQuery(request, waitQuerySchema);
			response.json(await changeWaiter.waitForChanges(caller, since, disconnection.signal));
		})
		.post("/batch", async (request, response) => {
			// The token is checked first, so that only an owner can make the server read this much.
			const access = await authorizeRequest(request, database);
			await readBatchBody(request, response);
			response.json(await writeBatch(dependencies, access, parseBatch(request)));
		});
}
