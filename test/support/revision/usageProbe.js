// Preloaded into each API process. Reports its resource usage over IPC, and exits with its parent.
process.on("message", ({ collectGarbage }) => {
	if (collectGarbage) global.gc();
	const { userCPUTime, systemCPUTime } = process.resourceUsage();
	process.send({ cpuMs: (userCPUTime + systemCPUTime) / 1000, ...process.memoryUsage() });
});
process.on("disconnect", () => process.exit());
