import { Router } from "express";
import { pullPage } from "../application/sync/pull";
import type { Database } from "../infrastructure/database";
import { accessOf, instantOf } from "./request";

export function syncRoutes(database: Database): Router {
	return Router().get("/", async (request, response) => {
		const { caller, book } = await accessOf(request, database);
		response.json(await pullPage(book, caller, instantOf(request, "since")));
	});
}
