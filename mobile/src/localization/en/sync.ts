export const sync = {
	offline: "Offline – changes will sync",
	storageFull: "This phone is full. Free some space to keep syncing",
	downloading: "Downloading your book…",
	totalsWait: "This appears once your whole book has downloaded",
};
