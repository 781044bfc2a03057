"""Groups glyphs into lines of text."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise
from statistics import median

from landside.extraction.ocr.geometry import Box
from landside.extraction.ocr.glyphs import Glyph


@dataclass(frozen=True)
class Line:
    glyphs: list[Glyph]

    @cached_property
    def box(self) -> Box:
        return Box.from_union(glyph.box for glyph in self.glyphs)

    @cached_property
    def contrast(self) -> float:
        return median(glyph.contrast for glyph in self.glyphs)

    @property
    def widest_gap(self) -> int:
        boxes = sorted(glyph.box for glyph in self.glyphs)
        return max((right.left - left.right for left, right in pairwise(boxes)), default=0)

    @property
    def region_id(self) -> int:
        return self.glyphs[0].region_id

    @property
    def is_colored(self) -> bool:
        return 2 * sum(glyph.is_colored for glyph in self.glyphs) > len(self.glyphs)


def group_by_region(glyphs: list[Glyph]) -> dict[int, list[Glyph]]:
    groups = defaultdict(list)
    for glyph in glyphs:
        groups[glyph.region_id].append(glyph)
    return groups


def find_lines(glyphs: list[Glyph], text_height: int) -> list[Line]:
    """Return the lines in reading order."""
    lines = [line for group in group_by_region(glyphs).values() for line in _split_rows(group, text_height)]
    rows: list[list[Line]] = []
    for line in sorted(lines, key=lambda line: line.box.top):
        if line.box.height < 0.4 * text_height:
            continue
        if rows and rows[-1][0].box.shares_row(line.box):
            rows[-1].append(line)
        else:
            rows.append([line])
    return [line for row in rows for line in sorted(row, key=lambda line: line.box.left)]


def _split_rows(glyphs: list[Glyph], text_height: int) -> list[Line]:
    """Start a row wherever the glyphs' centres leave a vertical gap, then attach dots and short strokes."""
    letters = [glyph for glyph in glyphs if glyph.box.height >= 0.4 * text_height]
    rows: list[list[Glyph]] = []
    for glyph in sorted(letters, key=lambda glyph: glyph.box.center_y):
        if rows and glyph.box.center_y - rows[-1][-1].box.center_y <= 0.5 * text_height:
            rows[-1].append(glyph)
        else:
            rows.append([glyph])

    boxes = [Line(row).box for row in rows]
    row_index = 0
    marks = [glyph for glyph in glyphs if glyph.box.height < 0.4 * text_height] if rows else []
    for mark in sorted(marks, key=lambda glyph: glyph.box.center_y):
        while (
            row_index + 1 < len(rows)
            and mark.box.center_y > (boxes[row_index].bottom + boxes[row_index + 1].top) / 2
        ):
            row_index += 1
        if _is_near_row(mark.box, boxes[row_index], text_height):
            rows[row_index].append(mark)
    return [Line(row) for row in rows]


def _is_near_row(mark: Box, row: Box, text_height: int) -> bool:
    vertical_margin, horizontal_margin = text_height // 2, 4 * text_height
    return (
        row.top - vertical_margin <= mark.center_y <= row.bottom + vertical_margin
        and row.left - horizontal_margin <= mark.center_x <= row.right + horizontal_margin
    )
