import { Router } from "express";
import * as z from "zod/mini";
import * as field from "@halfmoon/domain/records/fields";
import { batchLimits, batchSchema } from "@halfmoon/domain/wire/actions";
import { pullQuerySchema } from "@halfmoon/domain/wire/pullQuery";
import type { Dependencies } from "../application/dependencies";
import { pullPage } from "../application/sync/pull";
import { writeBatch } from "../application/sync/write";
import { readJsonBody } from "./middleware/jsonBody";
import { authorizeRequest, parseBody, parseQuery } from "./request";

const waitQuerySchema = z.object({ since: field.instant });

export function syncRoutes({ database, changeWaiter }: Dependencies): Router {
	return Router()
		.get("/", async (request, response) => {
			const access = await authorizeRequest(request, database);
			response.json(await pullPage(access, parseQuery(request, pullQuerySchema)));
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
			await readJsonBody(request, response, { maxBytes: batchLimits.bytes, maxDepth: 12 });
			response.json(await writeBatch(access, parseBody(request, batchSchema).actions));
		});
}
