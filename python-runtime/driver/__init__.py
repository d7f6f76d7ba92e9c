"""Runs a learner's program. The worker calls these functions; see worker/driver-protocol.ts."""

from .error_report import report_stack_overflow, report_timeout
from .program import prepare_interpreter, run_program

__all__ = ["prepare_interpreter", "report_stack_overflow", "report_timeout", "run_program"]
