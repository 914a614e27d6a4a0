import { readApiUrl } from "../../config/apiUrl";

test.each([
	["https://api.example.com", "https://api.example.com"],
	[" HTTPS://API.example.com/ ", "https://api.example.com"],
	["https://example.com:8443/halfmoon/", "https://example.com:8443/halfmoon"],
])("reads %j as %s", (setting, expected) => {
	expect(readApiUrl(setting)).toBe(expected);
});

test.each([undefined, "", "api.example.com", "http://api.example.com"])("refuses %j", (setting) => {
	expect(() => readApiUrl(setting)).toThrow(/EXPO_PUBLIC_API_URL.*HTTPS/);
});
