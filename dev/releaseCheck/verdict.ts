export interface Build {
	name: "android" | "ios" | "api";
	/** Paths are from the repository's root. */
	entry: string;
	sources: string[];
	bytes: number;
}

const ANDROID_LIMIT_BYTES = 7_500_000;

export function megabytes(bytes: number): string {
	return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

function isForDevelopers(source: string): boolean {
	// A library has folders of its own called dev or test.
	const ourPart = source.replace(/node_modules\/(?!@halfmoon\/).*/, "");
	return /(^|\/)(dev|test)\//.test(ourPart);
}

/** Why a build may not be released. */
export function faultsOf({ name, entry, sources, bytes }: Build): string[] {
	const faults = sources.filter(isForDevelopers).map((source) => `${name} holds ${source}`);
	if (!sources.includes(entry)) faults.push(`${name} cannot be judged: ${entry} is not listed`);
	if (name === "android" && bytes >= ANDROID_LIMIT_BYTES) {
		faults.push(`${name} is ${megabytes(bytes)}, not under ${megabytes(ANDROID_LIMIT_BYTES)}`);
	}
	return faults;
}
