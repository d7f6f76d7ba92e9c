"""Runs a learner's program. The worker calls these functions; see worker/driver-protocol.ts."""

# First, because it speeds up the imports below.
from . import archive_import as archive_import
from .drawing import flush_drawing
from .error_report import report_interruption, report_stack_overflow
from .open_files import flush_open_files
from .program import prepare_interpreter, run_program
from .shell import run_shell_entry

__all__ = [
    "flush_drawing",
    "flush_open_files",
    "prepare_interpreter",
    "report_interruption",
    "report_stack_overflow",
    "run_program",
    "run_shell_entry",
]
