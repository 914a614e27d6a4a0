import { useState } from "react";

interface Selection<Key> {
	selectedKeys: ReadonlySet<Key>;
	updateSelection(keys: readonly Key[], isSelected: boolean): void;
	toggleKey(key: Key): void;
}

export function useSelection<Key>(initialKeys: Iterable<Key> = []): Selection<Key> {
	const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<Key>>(() => new Set(initialKeys));

	function updateSelection(keys: readonly Key[], isSelected: boolean): void {
		setSelectedKeys((previousKeys) => {
			const nextKeys = new Set(previousKeys);
			for (const key of keys) {
				if (isSelected) nextKeys.add(key);
				else nextKeys.delete(key);
			}
			return nextKeys;
		});
	}

	return {
		selectedKeys,
		updateSelection,
		toggleKey: (key) => updateSelection([key], !selectedKeys.has(key)),
	};
}
