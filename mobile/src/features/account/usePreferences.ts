import { useStore } from "zustand";
import { useAppStore } from "../../context/AppStoreContext";
import type { Preferences } from "../../store/appStore.types";
import { useStorageErrorAlert } from "../editing/useCommit";

export function usePreferences(): [Preferences, (changed: Partial<Preferences>) => void] {
	const appStore = useAppStore();
	const alertOnStorageError = useStorageErrorAlert();
	return [
		useStore(appStore.preferences),
		(changed) => void alertOnStorageError(appStore.setPreferences(changed)),
	];
}
