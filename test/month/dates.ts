/** The month starts on a Monday, and New York's clocks go forward on its 14th. */
export const toDate = (dayOfMonth) => `2021-03-${String(dayOfMonth).padStart(2, "0")}`;

export const toLocalTime = (dayOfMonth, time) => `${toDate(dayOfMonth)}T${time}`;
