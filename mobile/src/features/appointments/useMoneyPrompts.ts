import {
	clientChangeOutcomes,
	depositOutcomes,
	type MoneyAnswers,
	type MoneyQuestion,
	type PaymentQuestion,
} from "@halfmoon/domain/payments/appointmentMoney";
import type { PaymentOutcome } from "@halfmoon/domain/payments/paymentReversal";
import { useAppStore } from "../../context/AppStoreContext";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";

/** Each prompt resolves to null if it is dismissed. */
interface MoneyPrompts {
	promptForPayment(
		question: PaymentQuestion,
		action: "reopen" | "delete",
	): Promise<PaymentOutcome | null>;
	promptForMoney(question: MoneyQuestion): Promise<MoneyAnswers | null>;
}

/** Asks what a change to an appointment should do with the money already paid for it. */
export function useMoneyPrompts(): MoneyPrompts {
	const { t, format } = useLocale();
	const { choose } = usePrompts();
	const appStore = useAppStore();
	const dismissLabel = t("common.back");

	const promptForPayment: MoneyPrompts["promptForPayment"] = (
		{ receivedCents, tipCents },
		action,
	) =>
		choose<PaymentOutcome>({
			title: t(`checkout.${action}.title`),
			message: [
				receivedCents > 0
					? t("checkout.paymentQuestion", { amount: format.money(receivedCents) })
					: t("checkout.accountPaymentQuestion"),
				tipCents > 0 && t("checkout.tipQuestion", { amount: format.money(tipCents) }),
			]
				.filter(Boolean)
				.join(" "),
			dismissLabel,
			choices: [
				{
					value: "credit",
					label: t(`checkout.${action}.credit`),
					destructive: action === "delete",
				},
				{ value: "mistake", label: t(`checkout.${action}.mistake`), destructive: true },
			],
		});

	const promptForMoney: MoneyPrompts["promptForMoney"] = async (question) => {
		switch (question.kind) {
			case "askPayment": {
				const paymentOutcome = await promptForPayment(question, "reopen");
				return paymentOutcome && { paymentOutcome };
			}
			case "askDeposit": {
				const { count, depositCents } = question;
				const depositOutcome = await choose({
					title: t("checkout.deposit.question", { count, amount: format.money(depositCents) }),
					message: t("checkout.deposit.questionHint"),
					dismissLabel,
					choices: depositOutcomes.map((value) => ({
						value,
						label: t(`checkout.deposit.outcomes.${value}`),
					})),
				});
				return depositOutcome && { depositOutcome };
			}
			case "askClientChange": {
				const previousClient = appStore.book.getState().book?.clients.get(question.fromClientId);
				const name = previousClient?.name ?? t("clients.deleted");
				const clientChangeOutcome = await choose({
					title: t("checkout.clientChange.title", { amount: format.money(question.amountCents) }),
					message: t("checkout.clientChange.hint", { name }),
					dismissLabel,
					choices: clientChangeOutcomes.map((value) => ({
						value,
						label: t(`checkout.clientChange.${value}`, { name }),
					})),
				});
				return clientChangeOutcome && { clientChangeOutcome };
			}
		}
	};

	return { promptForPayment, promptForMoney };
}
