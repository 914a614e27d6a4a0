module.exports = {
	projects: ["<rootDir>/{domain,api,mobile,dev,test}/jest*.config.js"],
	testTimeout: 60_000,
};
