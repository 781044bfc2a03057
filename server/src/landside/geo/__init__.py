"""Place names, address resolution and route estimates."""
