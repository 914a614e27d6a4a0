import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import type { MomentPickerProps } from "../../services/platform";
import { pickerCodecs } from "./pickerCodecs";

/** The library's own component resets the open dialog on every redraw, so this one opens it once. */
export function AndroidMomentPicker(props: MomentPickerProps): null {
	const [{ mode, value, uses24Hours, weekStartsOn }] = useState(props);
	const answer = useEffectEvent((picked?: Date) =>
		picked ? props.onPick(pickerCodecs[mode].fromDate(picked)) : props.onCancel(),
	);

	useEffect(() => {
		let isOpen = true;
		const close = (picked?: Date): void => {
			if (!isOpen) return;
			isOpen = false;
			answer(picked);
		};
		DateTimePickerAndroid.open({
			mode,
			value: pickerCodecs[mode].toDate(value),
			timeZoneName: pickerCodecs[mode].timeZoneName,
			is24Hour: uses24Hours,
			firstDayOfWeek: weekStartsOn,
			onValueChange: (_, picked) => close(picked),
			onDismiss: () => close(),
			onError: () => close(),
		});

		return () => {
			if (isOpen) void DateTimePickerAndroid.dismiss(mode);
			isOpen = false;
		};
	}, [mode, value, uses24Hours, weekStartsOn]);

	return null;
}
