import { type ComponentProps, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/tokens";
import { ListRow } from "../ui/Rows";

interface ExpandableRowProps extends Pick<
	ComponentProps<typeof ListRow>,
	"icon" | "label" | "detail" | "figure"
> {
	groupLabel: string;
	/** Replaces `detail` for text that the fields repeat. */
	collapsedDetail?: string;
	/** Expands the row, so that its error is visible. */
	hasError?: boolean;
	children: ReactNode;
}

/** A summary row that shows `children`, its fields, when pressed. */
export function ExpandableRow({
	groupLabel,
	collapsedDetail,
	hasError,
	children,
	...row
}: ExpandableRowProps): ReactNode {
	const [isExpanded, setIsExpanded] = useState(false);
	if (hasError && !isExpanded) setIsExpanded(true);
	return (
		<View role="group" aria-label={groupLabel}>
			<ListRow
				detail={isExpanded ? undefined : collapsedDetail}
				{...row}
				isExpanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
			/>
			{isExpanded && <View style={styles.fields}>{children}</View>}
		</View>
	);
}

const styles = StyleSheet.create({ fields: { gap: space.sm, paddingBottom: space.gutter } });
