import { once } from "node:events";
import { connect, createServer } from "node:net";
import { Client } from "pg";

/** PostgreSQL's NoticeResponse message, with no fields. A client accepts it at any time. */
const EMPTY_NOTICE = Buffer.from("N\0\0\0\x05\0");

/** A TCP proxy on loopback in front of the database at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
	const { host, port } = new Client(databaseUrl);
	const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
	const sockets = [];
	const clientSockets = [];
	let noticeTimer;
	const server = createServer({ allowHalfOpen: true }, (client) => {
		const upstream = connect(target);
		clientSockets.push(client);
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
		/** Sends notices on the stalled connections, so that none reaches its inactivity timeout. */
		preventTimeouts() {
			noticeTimer = setInterval(() => {
				for (const socket of clientSockets) socket.write(EMPTY_NOTICE);
			}, 100);
		},
		close() {
			clearInterval(noticeTimer);
			for (const socket of sockets) socket.destroy();
			server.close();
		},
	};
}
