import { signInSchema } from "@halfmoon/domain/wire/credentials";
import type { ReactNode } from "react";
import { pick } from "zod/mini";
import { Button } from "../components/ui/Button";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { Panel } from "../components/ui/Panel";
import { ErrorText, Text } from "../components/ui/Text";
import { useAppStore } from "../context/AppStoreContext";
import { useText } from "../context/LocaleContext";
import { useAccountForm } from "../features/account/useAccountForm";
import type { BookScreenProps } from "../navigation/routes";

const passwordSchema = pick(signInSchema, { password: true });

export function DeleteAccountScreen({ navigation }: BookScreenProps<"DeleteAccount">): ReactNode {
	const t = useText();
	const { account } = useAppStore();
	const { form, submit, isSubmitting, submitError } = useAccountForm({
		defaultValues: { password: "" },
		schema: passwordSchema,
		onSubmit: ({ password }) => account.deleteAccount(password),
		errorMessages: {
			wrong_credentials: "account.wrongPassword",
			unconfirmed: "account.unconfirmed.deletion",
		},
	});

	return (
		<EditorScreen
			title={t("account.delete")}
			onSave={submit}
			button={{ busy: isSubmitting, kind: "destructive", label: t("account.deleteForGood") }}
		>
			<Panel>
				<Text>{t("account.deleteWarning")}</Text>
				<Button
					icon="share-outline"
					label={t("account.exportFirst")}
					onPress={() => navigation.navigate("Export")}
				/>
			</Panel>
			<Panel>
				<FormText
					form={form}
					name="password"
					kind="password"
					label={t("account.currentPassword")}
				/>
				<ErrorText>{submitError}</ErrorText>
			</Panel>
		</EditorScreen>
	);
}
