"""Sign-in by email code or identity provider, and sessions."""
