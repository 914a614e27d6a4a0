import type { Dictionary } from "../en";

export const sync: Dictionary["sync"] = {
	offline: "Sin conexión – los cambios se sincronizarán",
	storageFull: "El teléfono está lleno. Libera espacio para seguir sincronizando",
	downloading: "Descargando tu agenda…",
	totalsWait: "Aparecerá cuando termine de descargarse tu agenda",
};
