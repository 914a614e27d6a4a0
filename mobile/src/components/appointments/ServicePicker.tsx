import { groupLines, namesOfLines } from "@halfmoon/domain/appointments/lines";
import type { AppointmentService } from "@halfmoon/domain/records/appointment";
import { limits } from "@halfmoon/domain/records/limits";
import type { Service } from "@halfmoon/domain/records/service";
import { listMenuSections } from "@halfmoon/domain/services/menuSections";
import { type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Hint, WarningText } from "../ui/Text";
import { AddOnStepper } from "./AddOnStepper";
import { ServiceCarousel } from "./ServiceCarousel";
import { ServiceOption } from "./ServiceOption";

/** A longer menu would push the time fields off a phone's screen. */
const MAX_GRID_SERVICE_COUNT = 8;

type PickerLine = Omit<AppointmentService, "id" | "durationMin"> & { durationMin: number | string };

interface ServicePickerProps {
	lines: readonly PickerLine[];
	/** A text button beneath the services. */
	action?: ReactNode;
	/** Asks for `count` lines of the service, where 0 removes it. */
	onChangeCount(serviceId: string, count: number): void;
}

export function ServicePicker({ lines, action, onChangeCount }: ServicePickerProps): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const services = useBookPart("services");
	// Prefilled services lead the carousel. From the first tap on, its order stays.
	const [frozenIds, setFrozenIds] = useState<string[] | null>(null);
	const leadingIds = frozenIds ?? lines.map(({ serviceId }) => serviceId);

	const sections = listMenuSections(services.all());
	const activeServices = sections.flatMap((section) => section.services);
	const isLongMenu = activeServices.length > MAX_GRID_SERVICE_COUNT;
	const isFull = lines.length >= limits.servicesPerAppointment;
	const isActive = ({ serviceId }: PickerLine): boolean =>
		services.get(serviceId)?.archived === false;

	const lineGroups = groupLines(lines);
	const addOnGroups = lineGroups.filter(
		(group) => group.length > 1 || services.get(group[0].serviceId)?.addOn,
	);
	const mainLines = lineGroups.filter((group) => !addOnGroups.includes(group)).flat();
	const inactiveLines = mainLines.filter((line) => !isActive(line));

	const chosenText =
		isLongMenu && mainLines.length > 0
			? t("menu.chosen", { names: namesOfLines(mainLines) })
			: null;

	const changeCarouselCount = (serviceId: string, count: number): void => {
		setFrozenIds(leadingIds);
		onChangeCount(serviceId, count);
	};
	const changeCount = isLongMenu ? changeCarouselCount : onChangeCount;

	const renderLine = (line: PickerLine, style: ViewStyle): ReactNode => (
		<ServiceOption
			key={line.serviceId}
			serviceId={line.serviceId}
			name={line.nameSnapshot}
			durationMin={line.durationMin}
			priceCents={line.priceCents}
			isSelected
			onChangeCount={changeCount}
			style={style}
		/>
	);

	const renderService = (
		{ id, name, durationMin, priceCents }: Service,
		style: ViewStyle,
	): ReactNode => {
		const line = lines.find(({ serviceId }) => serviceId === id);
		if (line) return renderLine(line, style);
		return (
			<ServiceOption
				key={id}
				serviceId={id}
				name={name}
				durationMin={durationMin}
				priceCents={priceCents}
				isSelected={false}
				disabled={isFull}
				onChangeCount={changeCount}
				style={style}
			/>
		);
	};

	return (
		<>
			{(!isLongMenu || inactiveLines.length > 0) && (
				<View style={styles.grid}>
					{inactiveLines.map((line) => renderLine(line, styles.cell))}
					{!isLongMenu && activeServices.map((service) => renderService(service, styles.cell))}
					{activeServices.length === 0 && (
						<Button
							icon="add"
							label={t("business.addService")}
							onPress={() => navigation.navigate("ServiceEditor", {})}
						/>
					)}
				</View>
			)}
			{isLongMenu && (
				<ServiceCarousel
					sections={sections}
					leadingIds={leadingIds}
					renderService={renderService}
				/>
			)}
			{addOnGroups.map((group) => (
				<AddOnStepper
					key={group[0].serviceId}
					name={group[0].nameSnapshot}
					count={group.length}
					canAdd={!isFull && isActive(group[0])}
					onChange={(count) => changeCount(group[0].serviceId, count)}
				/>
			))}
			{isFull && (
				<WarningText>{t("menu.lineLimit", { count: limits.servicesPerAppointment })}</WarningText>
			)}
			{chosenText || action ? (
				<View style={layout.spread}>
					{chosenText ? <Hint style={styles.chosen}>{chosenText}</Hint> : null}
					{action}
				</View>
			) : null}
		</>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
	chosen: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
	cell: { flexGrow: 1, flexBasis: "40%" },
});
