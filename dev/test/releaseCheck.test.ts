import { faultsOf } from "../releaseCheck/verdict";

const aBuild = ({ holding = [], ...fields } = {}) => ({
	name: "android",
	entry: "mobile/index.ts",
	sources: ["mobile/index.ts", "mobile/src/store/appStore.ts", ...holding],
	bytes: 7_499_999,
	...fields,
});

test("passes a clean build, whatever a library calls its own folders", () => {
	expect(faultsOf(aBuild({ holding: ["node_modules/some-library/dev/index.js"] }))).toEqual([]);
});

test.each([
	"dev/sampleBook/testLogin.ts",
	"test/standIns/api.ts",
	"domain/test/builders.ts",
	"node_modules/@halfmoon/dev/index.ts",
	"dev/node_modules/some-library/index.js",
])("fails a build that holds %s", (source) => {
	expect(faultsOf(aBuild({ holding: [source] }))).toEqual([`android holds ${source}`]);
});

test("fails a build whose sources cannot be read", () => {
	expect(faultsOf(aBuild({ sources: [] }))).toEqual([expect.stringContaining("cannot be judged")]);
});

test("fails an Android export of 7.5 MB", () => {
	expect(faultsOf(aBuild({ bytes: 7_500_000 }))).toEqual([
		expect.stringContaining("not under 7.5"),
	]);
});
