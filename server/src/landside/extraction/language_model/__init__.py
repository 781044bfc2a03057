"""Reads orders with an operator's own language model, whose output is untrusted input."""
