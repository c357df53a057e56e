"""Exact rounding of non-negative fractions. The built-in `round` rounds halves to even."""

from fractions import Fraction
from math import floor, isqrt


def round_half_up(value: Fraction) -> int:
    return (2 * value.numerator + value.denominator) // (2 * value.denominator)


def round_to_hundredths(value: Fraction) -> float:
    return round_half_up(value * 100) / 100


def truncate_to_tenths(value: Fraction) -> float:
    return floor(value * 10) / 10


def round_square_root_to_hundredths(value: Fraction) -> float:
    # Digits after the third decimal place cannot affect rounding half up to two places.
    truncated_root = Fraction(isqrt(floor(value * 1000**2)), 1000)
    return round_to_hundredths(truncated_root)
