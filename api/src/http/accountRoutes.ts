import { Router } from "express";
import { deleteAccount } from "../application/accounts/accounts";
import type { Dependencies } from "../application/dependencies";
import { writeRecord } from "../application/sync/write";
import { authorizeRequest, parsePutBody } from "./request";

export function createAccountRoutes(dependencies: Dependencies): Router {
	const { database } = dependencies;
	return Router()
		.put("/", async (request, response) => {
			const access = await authorizeRequest(request, database);
			const { edit, ...fields } = parsePutBody(request);
			const write = { kind: "owner", id: access.caller.ownerId, ...fields };
			response.json(await writeRecord(dependencies, access, write, edit));
		})
		.delete("/", async (request, response) => {
			const { caller } = await authorizeRequest(request, database);
			await deleteAccount(database, caller);
			response.sendStatus(204);
		});
}
