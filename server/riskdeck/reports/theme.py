"""The look of printed output: a white page, petrol headings and the app's band colours."""

from pathlib import Path

from riskdeck.results.enums import RiskBand

ASSET_DIRECTORY = Path(__file__).parent / "assets"
FONT_DIRECTORY = ASSET_DIRECTORY / "fonts"
LOGO_PATH = ASSET_DIRECTORY / "logo.png"

PAGE_COLOR = "#FFFFFF"
PANEL_COLOR = "#F1F6F8"
DIVIDER_COLOR = "#D9E3E8"
HEADING_COLOR = "#0A3649"
TEXT_COLOR = "#05222F"
SECONDARY_TEXT_COLOR = "#4F6975"
ACCENT_COLOR = "#0B6570"
ALERT_COLOR = "#C92A42"

BAND_COLORS = {
    RiskBand.LOW: "#4EC291",
    RiskBand.MEDIUM: "#F4C724",
    RiskBand.HIGH: "#FF9F43",
    RiskBand.EXTREME: "#FF7979",
}
CELL_COLORS = {
    RiskBand.LOW: "#DFF4EB",
    RiskBand.MEDIUM: "#FDF5D3",
    RiskBand.HIGH: "#FFE6CD",
    RiskBand.EXTREME: "#FFDADA",
}
