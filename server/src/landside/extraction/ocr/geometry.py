from collections.abc import Iterable
from typing import Any, NamedTuple, Self

from numpy.typing import NDArray


class Box(NamedTuple):
    left: int
    top: int
    right: int
    bottom: int

    @classmethod
    def from_stats(cls, stats: NDArray[Any]) -> Self:
        """Convert one row of `cv2.connectedComponentsWithStats`."""
        left, top, width, height = stats[:4].tolist()
        return cls(left, top, left + width, top + height)

    @classmethod
    def from_union(cls, boxes: Iterable["Box"]) -> Self:
        lefts, tops, rights, bottoms = zip(*boxes, strict=True)
        return cls(min(lefts), min(tops), max(rights), max(bottoms))

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    @property
    def slices(self) -> tuple[slice, slice]:
        return slice(self.top, self.bottom), slice(self.left, self.right)

    def shift_by(self, x_offset: int, y_offset: int) -> "Box":
        return Box(self.left + x_offset, self.top + y_offset, self.right + x_offset, self.bottom + y_offset)

    def contains_box(self, other: "Box") -> bool:
        return (
            self.left <= other.left
            and self.top <= other.top
            and other.right <= self.right
            and other.bottom <= self.bottom
        )

    def shares_row(self, other: "Box") -> bool:
        overlap = min(self.bottom, other.bottom) - max(self.top, other.top)
        return overlap > min(self.height, other.height) / 2
