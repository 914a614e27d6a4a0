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

interface ResetStep {
	name: "requestCode" | "enterNewCode" | "enterExistingCode";
	email: string;
}

interface RequestCodeFormProps {
	email: string;
	onContinue(nextStep: ResetStep): void;
}

function RequestCodeForm({ email, onContinue }: RequestCodeFormProps): ReactNode {
	const { t, language } = useLocale();
	const { account } = useAppStore();
	const { form, submit, isSubmitting, submitError } = useAccountForm({
		defaultValues: { email },
		schema: resetRequestSchema,
		onSubmit: async (request) => {
			await account.requestReset({ ...request, language });
			onContinue({ name: "enterNewCode", email: request.email });
		},
	});
	// Requesting another code would invalidate the one that was already mailed.
	const skipRequest = form.handleSubmit((request) =>
		onContinue({ name: "enterExistingCode", email: request.email }),
	);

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
			<ErrorText>{submitError}</ErrorText>
			<Button kind="primary" label={t("account.sendCode")} busy={isSubmitting} onPress={submit} />
			<Button kind="plain" label={t("account.haveCode")} onPress={() => void skipRequest()} />
		</>
	);
}

function ConfirmCodeForm({
	step: { name, email },
	onDone,
}: {
	step: ResetStep;
	onDone(): void;
}): ReactNode {
	const t = useText();
	const { account } = useAppStore();
	const { form, submit, isSubmitting, submitError } = useAccountForm({
		defaultValues: { email, code: "", password: "" },
		schema: resetConfirmSchema,
		onSubmit: (request) => account.confirmReset(request).then(onDone),
		errorMessages: { unconfirmed: "account.unconfirmed.password" },
	});
	return (
		<>
			<Hint>
				{t(name === "enterNewCode" ? "account.codeSent" : "account.enterCode", { email })}
			</Hint>
			<FormText form={form} name="code" kind="code" label={t("account.code")} />
			<FormText
				form={form}
				name="password"
				kind="newPassword"
				label={t("account.newPassword")}
				hint={t("account.passwordHint")}
				onSubmit={submit}
			/>
			<ErrorText>{submitError}</ErrorText>
			<Button
				kind="primary"
				label={t("account.setPassword")}
				busy={isSubmitting}
				onPress={submit}
			/>
		</>
	);
}

export function PasswordResetScreen({
	navigation,
	route,
}: WelcomeScreenProps<"ResetPassword">): ReactNode {
	const t = useText();
	const [step, setStep] = useState<ResetStep>({ name: "requestCode", email: route.params.email });
	const { email } = step;
	return (
		<WelcomeFrame title={t("account.resetPassword")}>
			{step.name !== "requestCode" ? (
				<>
					<ConfirmCodeForm
						step={step}
						onDone={() =>
							navigation.reset({
								routes: [{ name: "SignIn", params: { email, passwordWasReset: true } }],
							})
						}
					/>
					<Button
						kind="plain"
						label={t("account.anotherCode")}
						onPress={() => setStep({ name: "requestCode", email })}
					/>
				</>
			) : (
				<RequestCodeForm email={email} onContinue={setStep} />
			)}
			<Button kind="plain" label={t("account.backToSignIn")} onPress={navigation.goBack} />
		</WelcomeFrame>
	);
}
