"""Usage: python compile_template.py FONT_DIRECTORY < template_data.json > report.pdf

It starts once for each PDF, so it imports nothing from `riskdeck`.
"""

import sys
from pathlib import Path

import typst

TEMPLATE_PATH = Path(__file__).with_name("report.typ")


def compile_template(template_data_json: str, font_directory: str) -> bytes:
    fonts = typst.Fonts(
        include_system_fonts=False, include_embedded_fonts=False, font_paths=[font_directory]
    )
    # Typst prints a JSON string literally, so users' text is never read as markup.
    return typst.compile(
        TEMPLATE_PATH,
        root=TEMPLATE_PATH.parents[1],
        font_paths=fonts,
        sys_inputs={"report": template_data_json},
    )


if __name__ == "__main__":
    sys.stdout.buffer.write(compile_template(sys.stdin.read(), font_directory=sys.argv[1]))
