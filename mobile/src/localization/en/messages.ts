export const messages = {
	message: "Message",
	to: "Message %{name}",
	bySms: "Text message",
	byApp: "Another app",
	notSent: "This device could not send it that way",
	didSend: "Did you send it?",
	yesSent: "Yes, it's sent",
	notYet: "Not yet",
	hello: "Hi {name}, ",
	ourSalon: "the salon",
	templates: "Message templates",
	kinds: { reminder: "Reminder", comeBack: "Time to come back", birthday: "Birthday" },
	defaults: {
		reminder:
			"Hi {name}, a reminder of your appointment at {business} on {date} at {time}: {services}. Let me know if you need to change it.",
		comeBack:
			"Hi {name}, it's been a while since your last visit to {business}. Shall I save you a time this week?",
		birthday: "Happy birthday, {name}! Warm wishes from {business}.",
	},
	wording: "Wording",
	insert: "Insert %{blank}",
	preview: "Preview",
	unknownBlank: "%{blank} is not one of the blanks below, so it is sent as it stands.",
	useDefault: "Use the original wording",
};
