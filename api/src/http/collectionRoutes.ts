import { Router } from "express";
import type { Collection } from "@halfmoon/domain/records/collections";
import { deleteRecord, putRecord } from "../application/sync/write";
import type { Database } from "../infrastructure/database";
import { accessOf, fieldsOf, idOf, instantOf } from "./request";

export function collectionRoutes(database: Database, collection: Collection): Router {
	return Router()
		.put("/:id", async (request, response) => {
			const { book } = await accessOf(request, database);
			response.json(await putRecord(book, collection, idOf(request), fieldsOf(request)));
		})
		.delete("/:id", async (request, response) => {
			const { book } = await accessOf(request, database);
			const updatedAt = instantOf(request, "updatedAt");
			response.json(await deleteRecord(book, collection, idOf(request), updatedAt));
		});
}
