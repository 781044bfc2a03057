"""Push and pull of a driver's records, and live updates."""
