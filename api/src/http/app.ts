import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import { collections } from "@halfmoon/domain/records/collections";
import type { Dependencies } from "../application/dependencies";
import { accountRoutes } from "./accountRoutes";
import { authRoutes } from "./authRoutes";
import { collectionRoutes } from "./collectionRoutes";
import { healthRoutes } from "./healthRoutes";
import { errorReplies, notFound } from "./middleware/errorReplies";
import { jsonBody } from "./middleware/jsonBody";
import { noStore } from "./middleware/noStore";
import { syncRoutes } from "./syncRoutes";

export function createApp(dependencies: Dependencies, trustedProxies: string[]): Express {
	const { database, log } = dependencies;
	const app = express();
	app.set("trust proxy", trustedProxies);
	app.disable("etag").disable("x-powered-by");

	// Any origin may call: there are no cookies, so a page gains nothing without a token.
	app.use(helmet(), cors({ maxAge: 7200 }), noStore, compression(), jsonBody);

	app.use("/sync", syncRoutes(database));
	for (const collection of collections) {
		app.use(`/${collection}`, collectionRoutes(database, collection));
	}
	app.use("/account", accountRoutes(database));
	app.use("/auth", authRoutes(dependencies));
	app.use("/health", healthRoutes(database));

	return app.use(notFound, errorReplies(log));
}
