/** The API's address from its build setting, without a slash at the end. */
export function readApiUrl(setting: string | undefined): string {
	const url = URL.parse(setting ?? "");
	if (url?.protocol !== "https:") {
		throw new Error(
			"Set EXPO_PUBLIC_API_URL to the API's HTTPS address, such as https://api.example.com",
		);
	}
	return url.origin + url.pathname.replace(/\/+$/, "");
}
