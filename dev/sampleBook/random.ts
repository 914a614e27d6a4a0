import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export interface Random {
	/** Both ends included. */
	between(min: number, max: number): number;
	chance(percent: number): boolean;
	oneOf<T>(choices: readonly T[]): T;
	weighted<T>(choices: readonly (readonly [choice: T, weight: number])[]): T;
	id(): string;
}

export function createRandom(seed: number): Random {
	const generator = mersenne(seed);
	const between = (min: number, max: number): number => uniformInt(generator, min, max);
	const oneOf = <T>(choices: readonly T[]): T => choices[between(0, choices.length - 1)]!;
	const hex = (digits: number): string =>
		between(0, 16 ** digits - 1)
			.toString(16)
			.padStart(digits, "0");

	return {
		between,
		oneOf,
		chance: (percent) => between(1, 1000) <= percent * 10,
		weighted: (choices) => oneOf(choices.flatMap(([choice, weight]) => Array(weight).fill(choice))),
		id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`,
	};
}
