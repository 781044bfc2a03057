"""Reads the text of a chat screenshot or a photographed page."""
