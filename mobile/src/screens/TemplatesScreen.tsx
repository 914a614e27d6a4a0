import { findCustomTemplate } from "@halfmoon/domain/messages/templates";
import type { MessageKind } from "@halfmoon/domain/records/messageKinds";
import { hasTeam } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import type { IconName } from "../components/ui/Icon";
import { Panel } from "../components/ui/Panel";
import { ListRow, RowGroup } from "../components/ui/Rows";
import { Scroll, StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import type { BookScreenProps } from "../navigation/routes";

/** In display order. */
const TEMPLATE_ICONS: Record<MessageKind, IconName> = {
	reminder: "notifications-outline",
	booked: "calendar-outline",
	moved: "swap-horizontal-outline",
	handedOver: "people-outline",
	cancelled: "close-circle-outline",
	late: "hourglass-outline",
	opening: "sparkles-outline",
	debt: "wallet-outline",
	comeBack: "heart-outline",
	birthday: "gift-outline",
};

export function TemplatesScreen({ navigation }: BookScreenProps<"Templates">): ReactNode {
	const t = useText();
	const book = useBook();
	const kinds = (Object.keys(TEMPLATE_ICONS) as MessageKind[]).filter(
		(kind) => kind !== "handedOver" || hasTeam(book),
	);

	return (
		<StackScreen title={t("messages.templates")}>
			<Scroll>
				<Panel>
					<RowGroup>
						{kinds.map((kind) => (
							<ListRow
								key={kind}
								icon={TEMPLATE_ICONS[kind]}
								label={t(`messages.kinds.${kind}`)}
								detail={findCustomTemplate(book.owner, kind) ? t("messages.edited") : undefined}
								onPress={() => navigation.navigate("TemplateEditor", { kind })}
							/>
						))}
					</RowGroup>
				</Panel>
			</Scroll>
		</StackScreen>
	);
}
