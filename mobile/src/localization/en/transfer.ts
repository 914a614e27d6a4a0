export const transfer = {
	importClients: "Import clients",
	exportBook: "Export my book",
};
