import { Router } from "express";
import type { Database } from "../infrastructure/database";

export function healthRoutes(database: Database): Router {
	return Router().get("/", async (_, response) => {
		await database.sequelize.authenticate();
		response.json({ status: "ok" });
	});
}
