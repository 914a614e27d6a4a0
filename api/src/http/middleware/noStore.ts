import type { RequestHandler } from "express";

export const noStore: RequestHandler = (_, response, next) => {
	response.setHeader("Cache-Control", "no-store");
	next();
};
