import * as z from "zod/mini";
import { SetupError } from "./setupError";

function setting<T>(name: string, schema: z.ZodMiniType<T>, advice: string): () => T {
	return () => {
		const result = schema.safeParse(process.env[name]?.trim() || undefined);
		if (!result.success) throw new SetupError(`Set ${name} to ${advice}`);
		return result.data;
	};
}

const STRAY_PERCENT = /%(?![\da-f]{2})/i;
const ESCAPE_ADVICE = "(percent-encode any symbols in the password)";

function serverUrl(protocol: RegExp): z.ZodMiniType<string> {
	return z.url({ protocol }).check(z.refine((url) => !STRAY_PERCENT.test(url)));
}

const addressList = z.pipe(
	z.pipe(
		z.string(),
		z.transform((text: string) => (text === "none" ? [] : text.split(/[\s,]+/).filter(Boolean))),
	),
	z.array(
		z
			.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
			.check(z.refine((range) => !range.endsWith("/0"))),
	),
);

const megabytesAsBytes = z.pipe(
	z.coerce.number().check(z.positive()),
	z.transform((megabytes: number) => megabytes * 1_000_000),
);

/** Each reads one environment variable. */
export const settings = {
	databaseUrl: setting(
		"DATABASE_URL",
		serverUrl(/^postgres(ql)?$/),
		`PostgreSQL's address, such as postgres://user:password@localhost:5432/halfmoon ${ESCAPE_ADVICE}`,
	),
	smtpUrl: setting(
		"SMTP_URL",
		serverUrl(/^smtps?$/),
		`the mail server's address, such as smtps://user:password@mail.example.com:465 ${ESCAPE_ADVICE}`,
	),
	mailFrom: setting(
		"MAIL_FROM",
		z.string().check(z.includes("@")),
		'the sender of reset codes, such as "Halfmoon <no-reply@example.com>"',
	),
	host: setting("HOST", z._default(z.string(), "127.0.0.1"), "the address to listen on"),
	port: setting(
		"PORT",
		z._default(z.pipe(z.coerce.number(), z.int().check(z.gte(0), z.lte(65_535))), 4000),
		"a port number, such as 4000",
	),
	trustedProxies: setting(
		"TRUSTED_PROXIES",
		z.optional(addressList),
		"the addresses of your reverse proxies, such as 127.0.0.1,10.0.0.0/8, or to none",
	),
	quotaBytes: setting(
		"ACCOUNT_QUOTA_MB",
		z.optional(megabytesAsBytes),
		"the megabytes that one account may store, such as 2000",
	),
};
