"""Driving distance and time between two points."""
