import { PickerDialog } from "@halfmoon/mobile/src/components/phone/PickerDialog";
import type { MomentPickerProps } from "@halfmoon/mobile/src/services/platform";
import { useTheme } from "@halfmoon/mobile/src/theme/theme";
import { fontFamily, radius, space } from "@halfmoon/mobile/src/theme/tokens";
import { useRef, type ReactNode } from "react";

/** The years that Android's picker offers. */
const DAY_RANGE = { min: "1900-01-01", max: "2100-12-31" };

export function MomentPicker({
	mode,
	value,
	title,
	onPick,
	onCancel,
}: MomentPickerProps): ReactNode {
	const { scheme, colors } = useTheme();
	const input = useRef<HTMLInputElement>(null);

	const confirmSelection = (): void => {
		if (input.current?.reportValidity()) onPick(input.current.value);
	};

	return (
		<PickerDialog title={title} onConfirm={confirmSelection} onCancel={onCancel}>
			<form action={confirmSelection} style={{ display: "grid" }}>
				<input
					ref={input}
					type={mode}
					aria-label={title}
					defaultValue={value}
					required
					autoFocus
					{...(mode === "date" && DAY_RANGE)}
					style={{
						padding: space.gutter,
						border: `1px solid ${colors.outline}`,
						borderRadius: radius.input,
						outlineColor: colors.goldText,
						outlineOffset: -1,
						background: colors.raised,
						color: colors.text,
						colorScheme: scheme,
						font: `17px ${fontFamily.regular}`,
					}}
				/>
			</form>
		</PickerDialog>
	);
}
