import { execFileSync, fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { memoizeByReference } from "@halfmoon/domain/book/memoize";
import { loadModules, type Revision } from "./revision";

const buildApi = memoizeByReference(({ root, buildDirectory }: Revision) => {
	execFileSync(process.execPath, [path.join(root, "api/build.mjs"), buildDirectory]);
	return path.join(buildDirectory, "main.js");
});

const loadSeedModules = memoizeByReference((revision: Revision) =>
	loadModules(revision, "seed", ["api/src/infrastructure/database", "dev/server/seedAccount"]),
);

function waitForUrl(child) {
	return new Promise((resolve, reject) => {
		child.on("exit", (code) => reject(new Error(`The API exited with code ${code} at start-up.`)));
		createInterface(child.stdout).on("line", (line) => {
			if (line.includes('"Listening"')) resolve(JSON.parse(line).url);
			else console.error(line);
		});
	});
}

/** Runs the revision's production build of the API as a child process, on loopback. */
export async function startApiProcess(revision: Revision, databaseUrl: string) {
	const child = fork(buildApi(revision), {
		execArgv: ["--expose-gc", "--require", path.join(__dirname, "usageProbe.js")],
		env: {
			...process.env,
			NODE_ENV: "production",
			DATABASE_URL: databaseUrl,
			HOST: "127.0.0.1",
			PORT: "0",
			// Required settings. No caller sends mail.
			SMTP_URL: "smtp://127.0.0.1",
			MAIL_FROM: "codes@halfmoon.test",
		},
		stdio: ["ignore", "pipe", "inherit", "ipc"],
	});
	const pendingExit = once(child, "exit");

	return {
		url: await waitForUrl(child),
		async readUsage({ collectGarbage = false } = {}) {
			child.send({ collectGarbage });
			return (await once(child, "message"))[0];
		},
		async stop() {
			child.kill("SIGKILL");
			await pendingExit;
		},
	};
}

/** Stores each of `books` in a new account, with the revision's own schema. Returns the credentials. */
export async function seedNewAccounts(revision: Revision, databaseUrl: string, books) {
	const { openDatabase, seedAccount } = await loadSeedModules(revision);
	const database = await openDatabase(databaseUrl);
	const logins = [];
	try {
		for (const book of books) {
			const login = { email: `owner-${randomUUID()}@halfmoon.test`, password: "gel-and-glitter" };
			await seedAccount({ database }, { ...book, ...login });
			logins.push(login);
		}
	} finally {
		await database.sequelize.close();
	}
	return logins;
}

export async function seedNewAccount(revision: Revision, databaseUrl: string, book) {
	const [login] = await seedNewAccounts(revision, databaseUrl, [book]);
	return login;
}
