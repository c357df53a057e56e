"""Positions the dots of one matrix cell so that none overlap.

Coordinates are relative to the centre of the cell, with y pointing down.
"""

import math

CELL_WIDTH = 132
CELL_HEIGHT = 94

# The distance between the centres of neighbouring dots.
LARGE_DOT_PITCH = 30
MEDIUM_DOT_PITCH = 23
SMALL_DOT_PITCH = 18.5
MAX_SMALL_DOT_RANK = 99

SEARCH_STEP = 3

Point = tuple[float, float]


def choose_dot_pitch(max_dots_per_cell: int, max_rank: int) -> float:
    """Return one pitch for the whole matrix, since mixed sizes would suggest a meaning."""
    if max_dots_per_cell <= get_cell_capacity(LARGE_DOT_PITCH):
        return LARGE_DOT_PITCH
    if max_dots_per_cell <= get_cell_capacity(MEDIUM_DOT_PITCH) or max_rank > MAX_SMALL_DOT_RANK:
        return MEDIUM_DOT_PITCH
    return SMALL_DOT_PITCH


def get_cell_capacity(pitch: float) -> int:
    return int(CELL_WIDTH // pitch) * int(CELL_HEIGHT // pitch)


def arrange_dots(targets: list[Point], pitch: float) -> list[Point]:
    """Return a centre for each of `targets`, which must not exceed the cell's capacity."""
    # In a cell more than half full, few dots would land near their targets.
    has_room = len(targets) <= get_cell_capacity(pitch) / 2
    centers = _arrange_near_targets(targets, pitch) if has_room else None
    return centers or arrange_in_rows(len(targets), pitch)


def arrange_in_rows(dot_count: int, pitch: float) -> list[Point]:
    """Return `dot_count` centres in reading order, as a block in the middle of the cell."""
    row_count = math.ceil(dot_count / (CELL_WIDTH // pitch))
    column_count = math.ceil(dot_count / row_count)
    return [
        (
            (index % column_count - (column_count - 1) / 2) * pitch,
            (index // column_count - (row_count - 1) / 2) * pitch,
        )
        for index in range(dot_count)
    ]


def _arrange_near_targets(targets: list[Point], pitch: float) -> list[Point] | None:
    """Give each target in turn the nearest free point. Return None if the cell runs out."""
    max_x, max_y = int((CELL_WIDTH - pitch) / 2), int((CELL_HEIGHT - pitch) / 2)
    free_points: list[Point] = [(x, y) for x, y in targets if abs(x) <= max_x and abs(y) <= max_y]
    free_points += [
        (x, y)
        for y in range(-max_y, max_y + 1, SEARCH_STEP)
        for x in range(-max_x, max_x + 1, SEARCH_STEP)
    ]
    centers = []
    for target in targets:
        if not free_points:
            return None
        _, center = min((math.dist(point, target), point) for point in free_points)
        free_points = [point for point in free_points if math.dist(point, center) >= pitch]
        centers.append(center)
    return centers
