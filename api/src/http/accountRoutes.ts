import { Router } from "express";
import { deleteAccount } from "../application/accounts/accounts";
import { putSettings } from "../application/sync/write";
import type { Database } from "../infrastructure/database";
import { accessOf, fieldsOf } from "./request";

export function accountRoutes(database: Database): Router {
	return Router()
		.put("/", async (request, response) => {
			const { caller, book } = await accessOf(request, database);
			response.json(await putSettings(book, caller.ownerId, fieldsOf(request)));
		})
		.delete("/", async (request, response) => {
			const { caller } = await accessOf(request, database);
			await deleteAccount(database, caller);
			response.sendStatus(204);
		});
}
