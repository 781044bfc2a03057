"""Measures extraction on labelled messages, as text, screenshots and speech."""
