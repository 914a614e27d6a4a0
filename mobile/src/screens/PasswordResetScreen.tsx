import { resetConfirmSchema, resetRequestSchema } from "@halfmoon/domain/wire/credentials";
import { useState, type ReactNode } from "react";
import { WelcomeFrame } from "../components/account/WelcomeFrame";
import { Button } from "../components/ui/Button";
import { FormText } from "../components/ui/FormText";
import { ErrorText, Hint } from "../components/ui/Text";
import { useAppStore } from "../context/AppStoreContext";
import { useLocale, useText } from "../context/LocaleContext";
import { useAccountForm } from "../features/account/useAccountForm";
import type { WelcomeScreenProps } from "../navigation/routes";

interface StepProps {
	email: string;
	onDone(email: string): void;
}

function AskForCode({ email, onDone }: StepProps): ReactNode {
	const { t, language } = useLocale();
	const { account } = useAppStore();
	const { form, submit, busy, failure } = useAccountForm({
		initial: { email },
		schema: resetRequestSchema,
		send: (request) =>
			account.requestReset({ ...request, language }).then(() => onDone(request.email)),
	});
	return (
		<>
			<FormText
				form={form}
				name="email"
				kind="email"
				label={t("account.email")}
				hint={t("account.resetHint")}
				onSubmit={submit}
			/>
			<ErrorText>{failure}</ErrorText>
			<Button kind="primary" label={t("account.sendCode")} busy={busy} onPress={submit} />
		</>
	);
}

function EnterCode({ email, onDone }: StepProps): ReactNode {
	const t = useText();
	const { account } = useAppStore();
	const { form, submit, busy, failure } = useAccountForm({
		initial: { email, code: "", password: "" },
		schema: resetConfirmSchema,
		send: (request) => account.confirmReset(request).then(() => onDone(email)),
	});
	return (
		<>
			<Hint>{t("account.codeSent", { email })}</Hint>
			<FormText form={form} name="code" kind="code" label={t("account.code")} />
			<FormText
				form={form}
				name="password"
				kind="newPassword"
				label={t("account.newPassword")}
				hint={t("account.passwordHint")}
				onSubmit={submit}
			/>
			<ErrorText>{failure}</ErrorText>
			<Button kind="primary" label={t("account.setPassword")} busy={busy} onPress={submit} />
		</>
	);
}

export function PasswordResetScreen({
	navigation,
	route,
}: WelcomeScreenProps<"ResetPassword">): ReactNode {
	const t = useText();
	const [{ email, sent }, setStep] = useState({ email: route.params.email, sent: false });
	return (
		<WelcomeFrame title={t("account.resetPassword")}>
			{sent ? (
				<>
					<EnterCode
						email={email}
						onDone={() =>
							navigation.reset({
								routes: [{ name: "SignIn", params: { email, passwordWasReset: true } }],
							})
						}
					/>
					<Button
						kind="plain"
						label={t("account.anotherCode")}
						onPress={() => setStep({ email, sent: false })}
					/>
				</>
			) : (
				<AskForCode email={email} onDone={(to) => setStep({ email: to, sent: true })} />
			)}
			<Button kind="plain" label={t("account.backToSignIn")} onPress={navigation.goBack} />
		</WelcomeFrame>
	);
}
