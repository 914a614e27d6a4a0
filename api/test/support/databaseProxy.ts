import { once } from "node:events";
import { connect, createServer } from "node:net";
import { Client } from "pg";

/** A TCP proxy on loopback in front of the database at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
	const { host, port } = new Client(databaseUrl);
	const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
	const sockets = [];
	const server = createServer({ allowHalfOpen: true }, (client) => {
		const upstream = connect(target);
		client.pipe(upstream).pipe(client);
		for (const socket of [client, upstream]) sockets.push(socket.on("error", () => {}));
	}).listen(0, "127.0.0.1");
	await once(server, "listening");

	const url = new URL(databaseUrl);
	url.host = `127.0.0.1:${server.address().port}`;
	url.searchParams.delete("host");
	return {
		url: url.href,
		/** Stops forwarding on the open connections without closing them. New connections work. */
		stallConnections() {
			for (const socket of sockets) socket.unpipe();
		},
		close() {
			for (const socket of sockets) socket.destroy();
			server.close();
		},
	};
}
