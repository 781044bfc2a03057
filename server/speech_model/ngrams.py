"""Estimates a trigram model with interpolated absolute discounting, in ARPA format."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable

Ngram = tuple[str, ...]

# Sampled text is more regular than speech, so every history also gives up a fixed share to shorter ones.
_BACKOFF_SHARES = {2: 0.1, 3: 0.2}
_DISCOUNTS = {2: 1, 3: 2}


def estimate_model(sentences: Iterable[list[str]]) -> str:
    counts: dict[int, Counter[Ngram]] = {order: Counter() for order in (1, 2, 3)}
    for sentence in sentences:
        words = ["<s>", *sentence, "</s>"]
        for order, counter in counts.items():
            counter.update(zip(*(words[start:] for start in range(order)), strict=False))

    # Flattened counts give rare words a chance in contexts that the grammar lacks.
    total = sum(count**0.75 for count in counts[1].values())
    probabilities = {unigram: count**0.75 / total for unigram, count in counts[1].items()}
    backoffs: dict[Ngram, float] = {}
    for order in (2, 3):
        _add_order(counts[order], order, probabilities, backoffs)
    return _format_arpa(probabilities, backoffs)


def _add_order(
    counts: Counter[Ngram], order: int, probabilities: dict[Ngram, float], backoffs: dict[Ngram, float]
) -> None:
    by_history: dict[Ngram, dict[Ngram, int]] = defaultdict(dict)
    for ngram, count in counts.items():
        by_history[ngram[:-1]][ngram] = count
    for history, followers in by_history.items():
        scale = (1 - _BACKOFF_SHARES[order]) / sum(followers.values())
        discount = _DISCOUNTS[order]
        shares = {ngram: (count - discount) * scale for ngram, count in followers.items() if count > discount}
        if shares:
            backoffs[history] = 1 - sum(shares.values())
        for ngram, share in shares.items():
            probabilities[ngram] = share + backoffs[history] * probabilities[ngram[1:]]


def _format_arpa(probabilities: dict[Ngram, float], backoffs: dict[Ngram, float]) -> str:
    sections = {order: sorted(ngram for ngram in probabilities if len(ngram) == order) for order in (1, 2, 3)}
    lines = ["\\data\\", *(f"ngram {order}={len(ngrams)}" for order, ngrams in sections.items())]
    for order, ngrams in sections.items():
        lines += ["", f"\\{order}-grams:"]
        for ngram in ngrams:
            backoff = f" {math.log10(backoffs.get(ngram, 1)):.3f}" if order < 3 else ""
            lines.append(f"{math.log10(probabilities[ngram]):.3f} {' '.join(ngram)}{backoff}")
    return "\n".join([*lines, "", "\\end\\", ""])
