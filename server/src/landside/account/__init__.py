"""Accounts and their deletion."""
