import type { Appointment } from "@halfmoon/domain/records/appointment";
import { ListRow, RowGroup } from "../../components/ui/Rows";
import { Hint } from "../../components/ui/Text";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBookReader } from "../book/useBook";
import { getClientName } from "../clients/clientName";
import { appendAssigneeName } from "../team/memberName";

/** The dialog's list is not virtualized. */
const MAX_LISTED_COUNT = 100;

/** Lists the `appointments` that a schedule change affects. With none, resolves to true at once. */
export function useConfirmAffectedAppointments(): (
	appointments: readonly Appointment[],
	question: { title: string; label: string },
) => Promise<boolean> {
	const { t, format } = useLocale();
	const { confirm } = usePrompts();
	const readBook = useBookReader();

	return async (appointments, question) => {
		if (appointments.length === 0) return true;
		const book = readBook();
		const unlistedCount = appointments.length - MAX_LISTED_COUNT;
		const detail = (
			<>
				<RowGroup>
					{appointments.slice(0, MAX_LISTED_COUNT).map(({ id, clientId, memberId, start }) => (
						<ListRow
							key={id}
							label={getClientName(t, book, clientId)}
							detail={appendAssigneeName(t, book, { memberId }, format.dayAndTime(start))}
						/>
					))}
				</RowGroup>
				{unlistedCount > 0 && <Hint>{t("settings.andMore", { count: unlistedCount })}</Hint>}
			</>
		);
		return confirm({
			...question,
			message: t("settings.coversHint"),
			detail,
			dismissLabel: t("common.keepEditing"),
		});
	};
}
