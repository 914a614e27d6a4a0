import { useStore } from "zustand";
import { useDevice } from "../../context/DeviceContext";
import type { Preferences } from "../../store/device.types";
import { useStorageErrorAlert } from "../editing/useCommit";

export function usePreferences(): [Preferences, (changed: Partial<Preferences>) => void] {
	const device = useDevice();
	const alertOnStorageError = useStorageErrorAlert();
	return [
		useStore(device.preferences),
		(changed) => void alertOnStorageError(device.setPreferences(changed)),
	];
}
