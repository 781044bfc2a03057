"""Transcribes a spoken order."""
