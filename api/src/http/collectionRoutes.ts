import { Router } from "express";
import * as z from "zod/mini";
import type { Collection } from "@halfmoon/domain/records/collections";
import * as field from "@halfmoon/domain/records/fields";
import { editSchema } from "@halfmoon/domain/wire/actions";
import type { Dependencies } from "../application/dependencies";
import { writeRecord } from "../application/sync/write";
import { authorizeRequest, parseBody, parseId, parsePutBody, parseQuery } from "./request";

const deleteQuerySchema = z.object({ updatedAt: z.optional(field.instant) });
const deleteBodySchema = z.optional(z.object({ edit: z.optional(editSchema) }));

export function createCollectionRoutes(dependencies: Dependencies, kind: Collection): Router {
	const { database } = dependencies;
	return Router()
		.put("/:id", async (request, response) => {
			const access = await authorizeRequest(request, database);
			const id = parseId(request);
			const { edit, ...fields } = parsePutBody(request);
			response.json(await writeRecord(dependencies, access, { kind, id, ...fields }, edit));
		})
		.delete("/:id", async (request, response) => {
			const access = await authorizeRequest(request, database);
			const { updatedAt } = parseQuery(request, deleteQuerySchema);
			const deletion = { kind, id: parseId(request), updatedAt, record: null };
			response.json(
				await writeRecord(
					dependencies,
					access,
					deletion,
					parseBody(request, deleteBodySchema)?.edit,
				),
			);
		});
}
