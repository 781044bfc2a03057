import secrets

CODE_LENGTH = 6


def generate_random_code(_email: str) -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
