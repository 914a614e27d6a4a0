import type { ClockTime } from "@halfmoon/domain/calendar/clock";
import type { Day, Weekday } from "@halfmoon/domain/calendar/days";
import type { ComponentType } from "react";
import type { ApiClient } from "./api/apiClient";
import type { Logger } from "./logger";

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
	getAllKeys(): Promise<readonly string[]>;
	multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
	multiSet(pairs: [string, string][]): Promise<void>;
	multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SecretStore {
	get(key: string): Promise<string | null>;
	set(key: string, value: string): Promise<void>;
	remove(key: string): Promise<void>;
}

export interface Network {
	/** A hint only: phones report "offline" on networks that work. Returns a function that stops it. */
	watch(onChange: (online: boolean) => void): () => void;
}

/** The picker is open while it is mounted, and calls one of its handlers once. */
export interface MomentPickerProps {
	mode: "date" | "time";
	/** A `Day` in date mode and a `ClockTime` in time mode. */
	value: Day | ClockTime;
	title: string;
	locale: string;
	uses24Hours: boolean;
	weekStartsOn: Weekday;
	onPick(value: Day | ClockTime): void;
	onCancel(): void;
}

export interface ShareSheet {
	shareCsv(fileName: string, text: string): Promise<void>;
	/** Android does not say whether anything was sent. */
	shareText(text: string): Promise<SendResult>;
}

export type SendResult = "sent" | "cancelled" | "unknown";

export interface SmsComposer {
	compose(phone: string, text: string): Promise<SendResult | "unavailable">;
}

export interface Dialer {
	/** Takes a `tel:` address, and rejects on a device that cannot call. */
	open(url: string): Promise<void>;
}

export interface PhoneContact {
	id: string;
	name: string;
	/** Mobile numbers first. */
	phones: string[];
	/** `YYYY-MM-DD` or `--MM-DD`. */
	birthday: string | null;
}

export interface SharedContacts {
	contacts: PhoneContact[];
	/** True if the owner granted access to selected contacts only, as iOS allows. */
	isLimited: boolean;
}

export interface AddressBook {
	read(): Promise<SharedContacts | "refused">;
	/** Opens the system picker that extends limited access. Resolves when it closes. */
	requestMoreContacts(): Promise<void>;
	openPermissionSettings(): Promise<void>;
}

export interface PickedFile {
	name: string;
	size: number;
	/** Call it once: it also deletes the app's copy of the file. */
	readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
	/** Null when the owner backs out. */
	pick(): Promise<PickedFile | null>;
}

/** The copies of imported and exported files that `FilePicker` and `ShareSheet` leave on disk. */
export interface FileCache {
	deleteFiles(): Promise<void>;
}

export interface DeviceLock {
	/** Whether the phone has biometrics or a passcode set up. */
	isAvailable(): Promise<boolean>;
	unlock(prompt: string): Promise<boolean>;
	/** Blanks the app's thumbnail in the system's recent-apps list. */
	setThumbnailHidden(isHidden: boolean): Promise<void>;
	/** Returns true, once, if the app has just opened another app, such as the SMS composer. */
	consumeHandOff(): boolean;
}

/** Everything outside JavaScript that the app depends on. An entry point hands it in. */
export interface Platform {
	api: ApiClient;
	logger: Logger;
	storage: KeyValueStorage;
	secrets: SecretStore;
	network: Network;
	MomentPicker: ComponentType<MomentPickerProps>;
	shareSheet: ShareSheet;
	sms: SmsComposer;
	dialer: Dialer;
	addressBook: AddressBook;
	filePicker: FilePicker;
	fileCache: FileCache;
	lock: DeviceLock;
}
