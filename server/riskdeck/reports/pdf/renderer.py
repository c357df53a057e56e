"""The board paper, typeset by Typst from the templates in this directory."""

import json
import subprocess
import sys
from pathlib import Path

from riskdeck.reports import theme
from riskdeck.reports.pdf.template_data import build_template_data
from riskdeck.reports.report import Report

COMPILER_SCRIPT_PATH = Path(__file__).with_name("compile_template.py")
COMPILER_TIMEOUT_SECONDS = 60


def render_report_pdf(report: Report) -> bytes:
    # Typst caches past compilations for the whole process (about 170 MB for each report of 1,000
    # risks) and its binding cannot clear that cache. A child process frees it by exiting.
    compiler = subprocess.run(
        [sys.executable, COMPILER_SCRIPT_PATH, theme.FONT_DIRECTORY],
        input=json.dumps(build_template_data(report)).encode(),
        stdout=subprocess.PIPE,
        timeout=COMPILER_TIMEOUT_SECONDS,
        check=True,
    )
    return compiler.stdout
