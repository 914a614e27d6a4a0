import { Router } from "express";
import {
	passwordChangeSchema,
	refreshSchema,
	resetConfirmSchema,
	resetRequestSchema,
	signInSchema,
	signUpSchema,
} from "@halfmoon/domain/wire/credentials";
import { signIn, signUp } from "../application/accounts/accounts";
import { confirmReset, requestReset } from "../application/accounts/passwordReset";
import { changePassword } from "../application/accounts/passwords";
import { endSession, refreshSession } from "../application/accounts/sessions";
import type { Dependencies } from "../application/dependencies";
import { authorizeRequest, getClientAddress, getBearerToken, parseBody } from "./request";

export function createAuthRoutes(dependencies: Dependencies): Router {
	const { database, throttle } = dependencies;
	return Router()
		.post("/signup", async (request, response) => {
			const form = parseBody(request, signUpSchema);
			response.status(201).json(await signUp(database, form));
		})
		.post("/login", async (request, response) => {
			response.json(
				await signIn(dependencies, getClientAddress(request), parseBody(request, signInSchema)),
			);
		})
		.post("/refresh", async (request, response) => {
			response.json(await refreshSession(database, parseBody(request, refreshSchema).refreshToken));
		})
		.post("/logout", async (request, response) => {
			await endSession(database, getBearerToken(request));
			response.sendStatus(204);
		})
		.post("/reset", async (request, response) => {
			await requestReset(
				dependencies,
				getClientAddress(request),
				parseBody(request, resetRequestSchema),
			);
			response.sendStatus(204);
		})
		.post("/reset/confirm", async (request, response) => {
			await confirmReset(
				dependencies,
				getClientAddress(request),
				parseBody(request, resetConfirmSchema),
			);
			response.sendStatus(204);
		})
		.post("/password", async (request, response) => {
			const { caller } = await authorizeRequest(request, database);
			await throttle.consumeAttempt("passwordChangeBySession", caller.sessionId);
			await changePassword(database, caller, parseBody(request, passwordChangeSchema));
			response.sendStatus(204);
		});
}
