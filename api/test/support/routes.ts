import { createRouters } from "../../src/http/app";

/** Every call that the app serves, such as "PUT /clients/:id", read from its routers. */
export const routes = Object.entries(createRouters({})).flatMap(([segment, router]) =>
	router.stack.map(({ route }) => {
		const [method] = Object.keys(route.methods);
		return `${method.toUpperCase()} /${segment}${route.path.replace(/\/$/, "")}`;
	}),
);
