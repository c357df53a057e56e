"""Exact rounding of non-negative fractions. The built-in `round` rounds halves to even."""

from fractions import Fraction
from math import isqrt


def round_half_up(value: Fraction, scale: int = 1) -> int:
    """Round `value` × `scale`, in integers: arithmetic on fractions is several times slower."""
    return (2 * scale * value.numerator + value.denominator) // (2 * value.denominator)


def round_down(value: Fraction, scale: int) -> int:
    return scale * value.numerator // value.denominator


def round_to_hundredths(value: Fraction) -> float:
    return round_half_up(value, scale=100) / 100


def truncate_to_tenths(value: Fraction) -> float:
    return round_down(value, scale=10) / 10


def round_square_root_to_hundredths(value: Fraction) -> float:
    # Digits after the third decimal place cannot affect rounding half up to two places.
    truncated_root = Fraction(isqrt(round_down(value, scale=1000**2)), 1000)
    return round_to_hundredths(truncated_root)
