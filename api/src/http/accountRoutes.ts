import { Router } from "express";
import { deleteAccount } from "../application/accounts/accounts";
import { writeRecord } from "../application/sync/write";
import type { Database } from "../infrastructure/database";
import { authorizeRequest, parsePutBody } from "./request";

export function accountRoutes(database: Database): Router {
	return Router()
		.put("/", async (request, response) => {
			const access = await authorizeRequest(request, database);
			const { edit, ...fields } = parsePutBody(request);
			const write = { kind: "owner", id: access.caller.ownerId, ...fields };
			response.json(await writeRecord(access, write, edit));
		})
		.delete("/", async (request, response) => {
			const { caller } = await authorizeRequest(request, database);
			await deleteAccount(database, caller);
			response.sendStatus(204);
		});
}
