import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Client } from "pg";
import { eventually } from "../support/calls";

async function findFreePort() {
	const server = createServer().listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address();
	await once(server.close(), "close");
	return port;
}

/** Starts PgBouncer on loopback, with transaction pooling, in front of `databaseUrl`. */
export async function startPgBouncer(databaseUrl) {
	const { host, port, database, user, password } = new Client(databaseUrl);
	const credentials = `user=${user}${password ? ` password='${password}'` : ""}`;
	const listenPort = await findFreePort();
	const directory = mkdtempSync(join(tmpdir(), "halfmoon-pgbouncer-"));
	const configPath = join(directory, "pgbouncer.ini");
	const config = [
		"[databases]",
		`${database} = host=${host} port=${port} ${credentials}`,
		"[pgbouncer]",
		"listen_addr = 127.0.0.1",
		`listen_port = ${listenPort}`,
		"unix_socket_dir =",
		"auth_type = any",
		"pool_mode = transaction",
		// Discards session state after every transaction, so that any reliance on it fails at once.
		"server_reset_query_always = 1",
	];
	writeFileSync(configPath, config.join("\n"));

	// PgBouncer does not run as root.
	const userOptions = process.getuid() === 0 ? ["--user", "nobody"] : [];
	const child = spawn("pgbouncer", [...userOptions, configPath], {
		env: { PATH: `${process.env.PATH}:/usr/sbin` },
	});
	const pendingExit = once(child, "close").finally(() => rmSync(directory, { recursive: true }));
	let output = "";
	child.stderr.on("data", (data) => (output += data));
	await Promise.race([pendingExit, eventually(() => output.includes("process up"))]);
	if (child.exitCode !== null) throw new Error(`PgBouncer exited at start-up: ${output}`);

	return {
		url: `postgres://${user}@127.0.0.1:${listenPort}/${database}`,
		async stop() {
			child.kill("SIGKILL");
			await pendingExit;
		},
	};
}
