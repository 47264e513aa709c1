import sys
from array import array
from bisect import bisect_left, bisect_right

import numpy as np
from numpy.typing import NDArray
from rapidfuzz import process
from rapidfuzz.distance import OSA

Integers = NDArray[np.int32]


class KeyEntries:
    """The input of a KeyIndex, in parallel arrays: a tuple per entry would double peak memory."""

    def __init__(self) -> None:
        self.keys: list[str] = []
        self.values = array("i")

    def add_keys(self, keys: set[str], value: int) -> None:
        self.keys.extend(keys)
        self.values.extend([value] * len(keys))


class KeyIndex:
    """Maps search keys to integers. A key may occur several times."""

    def __init__(self, entries: KeyEntries) -> None:
        keys = np.array(entries.keys, dtype=object)
        order = keys.argsort(kind="stable")
        self._keys = keys[order]
        self._values = np.array(entries.values, np.int32)[order]
        self._lengths = np.fromiter(map(len, self._keys), np.int16)
        self._letter_masks = np.fromiter(map(compute_letter_mask, self._keys), np.uint32)

    def find_exact(self, key: str) -> Integers:
        return self._values[bisect_left(self._keys, key) : bisect_right(self._keys, key)]

    def find_by_prefix(self, prefix: str) -> Integers:
        end = bisect_left(self._keys, prefix + chr(sys.maxunicode))
        return self._values[bisect_left(self._keys, prefix) : end]

    def find_similar(self, key: str, max_edits: int) -> tuple[Integers, Integers]:
        """Return the values of the keys within `max_edits` of `key`, and their edit counts."""
        # One edit changes the length by at most 1 and the set of letters by at most 2 bits.
        changed_bit_counts = np.bitwise_count(self._letter_masks ^ compute_letter_mask(key))
        candidates = np.flatnonzero(
            (np.abs(self._lengths - len(key)) <= max_edits) & (changed_bit_counts <= 2 * max_edits)
        )
        edit_counts = process.cdist(
            [key], self._keys[candidates].tolist(), scorer=OSA.distance, dtype=np.int32
        )[0]
        is_similar = edit_counts <= max_edits
        return self._values[candidates[is_similar]], edit_counts[is_similar]


def compute_letter_mask(key: str) -> int:
    """Return the set of letters in `key` as 32 bits."""
    mask = 0
    for letter in key:
        mask |= 1 << (ord(letter) % 32)
    return mask
