const list = (words: string): string[] => words.trim().split(/\s+/);

export const firstNames = list(`
	Abigail Adriana Aisha Alice Álvaro Amara Amélie Ana Andrea Anika Aria Beatriz Bianca Brooke
	Camila Carla Carmen Chloé Claire Dana Daniela Diana Dora Elena Élise Ella Emily Emma Erin Eva
	Farah Fátima Fiona Gabriela Gia Grace Hana Hannah Helen Imani Inês Irene Isabel Ivy Jade Jasmine
	Joanna João Julia Karen Keisha Kim Laura Layla Leah Lena Lia Lucía Maddie Marcus María Marta Maya
	Megan Mei Mia Mónica Nadia Naomi Natalie Nia Nicole Noor Nora Olivia Paige Paula Pia Priya Rachel
	Renée Rita Rosa Ruth Sam Sara Simone Sofía Talia Tess Thảo Uma Valeria Vera Wendy Yasmin Yuna Zoë
`);

export const lastNames = list(`
	Abbott Adams Ahmed Almeida Álvarez Bailey Banerjee Bennett Brooks Campbell Carter Castillo Chen
	Clarke Cohen Costa Cruz Davis Delgado Díaz Dubois Edwards Evans Ferreira Fischer Flores Foster
	García Gómez Gonçalves Greene Haddad Hansen Hayes Hughes Ibrahim Ivanova Jackson Jensen Jiménez
	Kaur Kelly Khan Kowalska Lee Lindqvist López Martin Mendoza Mensah Miller Moreau Morgan Müller
	Murphy Nakamura Nguyễn Novak Núñez O'Brien Okafor Ortega Park Patel Peña Pereira Price Ramírez
	Reed Reyes Ribeiro Rivera Romano Rossi Russell Santos Shah Silva Singh Sullivan Tanaka Taylor
	Torres Turner Vargas Walker Ward Williams Wong Young
`);

/** With 555-01xx after them, these make numbers that are reserved for fiction. */
export const areaCodes = list(`
	202 301 703 240 571 410 443 804 757 540 302 215 267 610 717 412 609 856 732 908 201 973 212 646
	718 917 516 914 203 860 401 617 508 304 919 704 336 803 404 305
`);

export const clientNotes = [
	"Almond shape. Allergic to HEMA.",
	"Short square, two coats.",
	"Sensitive cuticles: push back, don't cut.",
	"Prefers mornings.",
	"Nurse, so keep them short and neutral.",
	"Likes a quiet appointment.",
	"Text, don't call.",
	"Lifts on the right thumb. Use primer.",
	"Latex allergy: nitrile gloves.",
	"Brings her own design ideas.",
];

export const colourNotes = [
	"Colour 214, two coats",
	"Colour 087 with a matte top",
	"Colour 132, gold foil on the ring finger",
	"Milky white",
	"Cherry red, colour 305",
	"Dusty rose, colour 118",
	"Sage green with a chrome finish",
	"Sheer pink, thin tips",
	"Espresso brown, colour 441",
	"Lilac, colour 260",
];

export const cancellationNotes = ["Unwell", "Called in to work", "Away, will rebook", null];
