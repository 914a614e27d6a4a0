import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { createTestDatabase } from "../../../test/support/database";
import { eventually } from "./calls";
import { startSmtp } from "./smtp";

const root = join(__dirname, "../..");

/** The release build, run as real processes. Each test gets an empty database and a mail server. */
export function builtApi() {
	const outdir = join(root, "node_modules/.cache", randomUUID());
	const children = [];

	const site = {
		run(entry, settings = {}) {
			const env = {
				...process.env,
				DATABASE_URL: site.postgres.url,
				SMTP_URL: site.smtp.url,
				MAIL_FROM: "Halfmoon <codes@halfmoon.test>",
				HOST: "127.0.0.1",
				PORT: "0",
				// Far from UTC, where a date read in local time would slip a day.
				TZ: "Pacific/Kiritimati",
				...settings,
			};
			const child = spawn(process.execPath, [join(outdir, entry)], { env });
			const running = {
				output: "",
				exitCode: once(child, "close").then(([code]) => code),
				stop(signal = "SIGTERM") {
					child.kill(signal);
					return running.exitCode;
				},
			};
			for (const stream of [child.stdout, child.stderr]) {
				stream.on("data", (data) => (running.output += data));
			}
			children.push(running);
			return running;
		},
		async serve(settings = {}) {
			const running = site.run("main.js", settings);
			const firstLine = await eventually(() => running.output.match(/.*\n/)?.[0]);
			if (!firstLine.includes("Listening")) throw new Error(running.output);
			return Object.assign(running, { url: JSON.parse(firstLine).url });
		},
	};

	beforeAll(() => void execFileSync(process.execPath, [join(root, "build.mjs"), outdir]));
	beforeEach(async () => {
		[site.postgres, site.smtp] = await Promise.all([createTestDatabase(), startSmtp()]);
	});
	afterEach(async () => {
		await Promise.all(children.splice(0).map((child) => child.stop("SIGKILL")));
		await Promise.all([site.postgres.drop(), site.smtp.close()]);
	});
	afterAll(() => rmSync(outdir, { recursive: true }));
	return site;
}
