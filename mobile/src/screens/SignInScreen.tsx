import { signInSchema } from "@halfmoon/domain/wire/credentials";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { KeptBookList } from "../components/account/KeptBookList";
import { WelcomeFrame } from "../components/account/WelcomeFrame";
import { Button } from "../components/ui/Button";
import { FormText } from "../components/ui/FormText";
import { layout } from "../components/ui/layout";
import { ErrorText, Text } from "../components/ui/Text";
import { useAppStore } from "../context/AppStoreContext";
import { useText } from "../context/LocaleContext";
import { useAccountForm } from "../features/account/useAccountForm";
import type { WelcomeScreenProps } from "../navigation/routes";

export function SignInScreen({
	navigation,
	route: { params },
}: WelcomeScreenProps<"SignIn">): ReactNode {
	const t = useText();
	const { account, session } = useAppStore();
	const { endedBy, keptBooks } = useStore(session);
	const { form, submit, isSubmitting, submitError } = useAccountForm({
		defaultValues: { email: params?.email ?? keptBooks[0]?.email ?? "", password: "" },
		schema: signInSchema,
		onSubmit: (credentials) => account.signIn(credentials),
	});

	const openScreen = (screen: "SignUp" | "ResetPassword"): void =>
		navigation.navigate(screen, { email: form.getValues("email") });

	const clearRemovedEmail = (email: string): void => {
		if (form.getValues("email") === email) form.reset({ email: "", password: "" });
	};

	return (
		<WelcomeFrame title={t("account.signIn")}>
			{params && (
				<Text variant="label" tone="completed">
					{t("account.passwordWasReset")}
				</Text>
			)}
			{endedBy && (
				<Text variant="label" tone="warning">
					{t(`account.endedBy.${endedBy}`)}
				</Text>
			)}
			<FormText
				form={form}
				name="email"
				kind="email"
				label={t("account.email")}
				onSubmit={() => form.setFocus("password")}
			/>
			<FormText
				form={form}
				name="password"
				kind="password"
				label={t("account.password")}
				onSubmit={submit}
			/>
			<ErrorText>{submitError}</ErrorText>
			<Button kind="primary" label={t("account.signIn")} busy={isSubmitting} onPress={submit} />
			<View style={layout.spread}>
				<Button
					kind="plain"
					label={t("account.resetPassword")}
					onPress={() => openScreen("ResetPassword")}
				/>
				<Button kind="plain" label={t("account.signUp")} onPress={() => openScreen("SignUp")} />
			</View>
			{keptBooks.length > 0 && <KeptBookList books={keptBooks} onRemoved={clearRemovedEmail} />}
		</WelcomeFrame>
	);
}
