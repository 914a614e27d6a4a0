import { codeIn } from "../../../test/support/api";
import { builtApi } from "../support/builtApi";
import { eventually, outcomeOf, post, signIn, signUp } from "../support/calls";

const site = builtApi();

test("a password is reset with the code that arrives by SMTP", async () => {
	const server = await site.serve();
	const { email } = await signUp(server, { email: "o'hara+nails@halfmoon.test" });
	await post(server, "reset", { email });

	const mail = await eventually(() => site.smtp.received[0]);
	expect(mail).toMatchObject({ from: "codes@halfmoon.test", to: [email] });
	const form = { email, code: codeIn(mail.source), password: "coral top coat" };
	expect(await outcomeOf(post(server, "reset/confirm", form))).toBe("204");
	expect(await (await signIn(server, email, form.password)).isLive()).toBe(true);
});

test("a code asked for just before SIGTERM is still sent", async () => {
	const server = await site.serve();
	await post(server, "reset", { email: (await signUp(server)).email });
	expect(await server.stop("SIGTERM")).toBe(0);
	expect(site.smtp.received).toHaveLength(1);
});

test("with the mail server down, the answer is the same and the log says so", async () => {
	await site.smtp.close();
	const server = await site.serve();
	const ana = await signUp(server);
	expect(await outcomeOf(post(server, "reset", { email: ana.email }))).toBe("204");

	await eventually(() => server.output.includes("Mail was not sent"));
	expect(server.output).not.toContain(ana.email);
	expect(await ana.isLive()).toBe(true);
});
