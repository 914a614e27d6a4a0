import compression from "compression";
import cors from "cors";
import express, { type Express, type Router } from "express";
import helmet from "helmet";
import { collections } from "@halfmoon/domain/records/collections";
import type { Dependencies } from "../application/dependencies";
import { createAccountRoutes } from "./accountRoutes";
import { createAuthRoutes } from "./authRoutes";
import { createCollectionRoutes } from "./collectionRoutes";
import { healthRoutes } from "./healthRoutes";
import { createAddressLimits } from "./middleware/addressLimits";
import { errorReplies, notFound } from "./middleware/errorReplies";
import { jsonBody } from "./middleware/jsonBody";
import { noStore } from "./middleware/noStore";
import { createSyncRouter } from "./syncRoutes";

/** By the first segment of the path. */
export function createRouters(dependencies: Dependencies): Record<string, Router> {
	const { database } = dependencies;
	return {
		sync: createSyncRouter(dependencies),
		...Object.fromEntries(
			collections.map((name) => [name, createCollectionRoutes(dependencies, name)]),
		),
		account: createAccountRoutes(dependencies),
		auth: createAuthRoutes(dependencies),
		health: healthRoutes(database),
	};
}

export function createApp(dependencies: Dependencies, trustedProxies: string[]): Express {
	const app = express();
	app.set("trust proxy", trustedProxies);
	app.disable("etag").disable("x-powered-by");

	// Any origin may call: there are no cookies, so a page gains nothing without a token.
	app.use(helmet(), cors({ maxAge: 7200 }), noStore, compression());
	app.use("/auth", createAddressLimits(dependencies.throttle));
	app.use(jsonBody);
	for (const [segment, router] of Object.entries(createRouters(dependencies))) {
		app.use(`/${segment}`, router);
	}
	return app.use(notFound, errorReplies(dependencies.log));
}
