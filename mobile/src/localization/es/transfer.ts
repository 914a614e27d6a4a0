import type { Dictionary } from "../en";

export const transfer: Dictionary["transfer"] = {
	importClients: "Importar clientes",
	exportBook: "Exportar mi agenda",
};
