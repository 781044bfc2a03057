"""Demo accounts with three months of trips."""
