import { validateInput } from "@halfmoon/domain/records/validate";
import type { ErrorCode } from "@halfmoon/domain/wire/messages";
import { useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { ZodMiniType } from "zod/mini";
import { useText } from "../../context/LocaleContext";
import type { TextKey } from "../../localization/translator";
import { ApiError } from "../../services/api/errors";
import { StorageError } from "../../services/storage/storageError";
import { showFieldErrors } from "../editing/showFieldErrors";
import { useSingleFlight } from "../editing/useSingleFlight";

const refusals: Partial<Record<ErrorCode, TextKey>> = {
	wrong_credentials: "account.wrongCredentials",
	wrong_password: "account.wrongPassword",
	wrong_code: "account.wrongCode",
	email_taken: "account.emailTaken",
	throttled: "account.throttled",
};

export interface AccountForm<Draft extends FieldValues> {
	form: UseFormReturn<Draft>;
	submit(): void;
	busy: boolean;
	/** Why the last try failed, where no one field is to blame. */
	failure: string | null;
}

interface AccountFormOptions<Draft, Request> {
	initial: Draft;
	schema: ZodMiniType<Request>;
	send(request: Request): Promise<void>;
	wording?: typeof refusals;
}

/** A form that goes to the server, checked first by the schema that the server uses. */
export function useAccountForm<Draft extends FieldValues, Request>({
	initial,
	schema,
	send,
	wording,
}: AccountFormOptions<Draft, Request>): AccountForm<Draft> {
	const t = useText();
	const once = useSingleFlight();
	const form = useForm<Draft>({ defaultValues: initial as DefaultValues<Draft> });
	const [busy, setBusy] = useState(false);
	const [failure, setFailure] = useState<TextKey | null>(null);

	const showDialog = (error: unknown): void => {
		if (error instanceof StorageError) setFailure("common.diskFull");
		else if (!(error instanceof ApiError)) setFailure("account.unreachable");
		else if (error.code === "invalid" && error.fields) showFieldErrors(form, error.fields);
		else setFailure({ ...refusals, ...wording }[error.code] ?? "account.refused");
	};

	const attempt = async (): Promise<void> => {
		const checked = validateInput(schema, form.getValues());
		setFailure(null);
		showFieldErrors(form, checked.ok ? {} : checked.errors);
		if (!checked.ok) return;
		setBusy(true);
		await send(checked.value).catch(showDialog);
		setBusy(false);
	};

	return { form, submit: () => void once(attempt), busy, failure: failure && t(failure) };
}
