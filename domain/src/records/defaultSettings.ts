import type { OwnerSettings } from "./owner";

export const defaultOwnerSettings: OwnerSettings = {
	businessName: "",
	businessAddress: null,
	businessPhone: null,
	taxNumber: null,
	currency: "USD",
	workStart: "09:00",
	workEnd: "18:00",
	slotMinutes: 15,
	theme: "system",
	weekHours: null,
	templates: null,
	noticeTemplates: null,
	timeZone: null,
};
