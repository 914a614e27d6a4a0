import { createRequire } from "node:module";
import { argv } from "node:process";
import { build } from "esbuild";

const { dependencies } = createRequire(import.meta.url)("./package.json");

// The domain package is bundled in, so the output runs without the rest of the repository. So is
// zod, because bundling drops the locales and features that would otherwise stay in memory.
await build({
	absWorkingDir: import.meta.dirname,
	entryPoints: ["src/main.ts", "src/afterRestore.ts"],
	outdir: argv[2] ?? "dist",
	bundle: true,
	platform: "node",
	target: "node20",
	external: Object.keys(dependencies).filter((name) => name !== "zod"),
});
