"""Everyday English from pocketsphinx's own model, for what the grammar does not foresee."""

from functools import cache
from itertools import accumulate
from random import Random

from pocketsphinx import Config, LogMath, NGramModel, get_model_path

from speech_model.pronunciation import load_cmudict

_VOCABULARY_SIZE = 2000


class GeneralEnglish:
    def __init__(self) -> None:
        self._log_math = LogMath()
        self._model = NGramModel(Config(), self._log_math, get_model_path("en-us/en-us.lm.bin"))
        words = [word for word in load_cmudict() if len(word) > 1 and "." not in word] + ["a", "i"]
        self._vocabulary = sorted(words, key=self.get_probability, reverse=True)[:_VOCABULARY_SIZE]
        self._get_weights = cache(self._compute_weights)

    def get_probability(self, word: str, *history: str) -> float:
        return float(self._log_math.exp(self._model.prob([word, *history])))

    def sample_phrase(self, word_count: int, random: Random) -> list[str]:
        words = ["<s>"]
        for _ in range(word_count):
            words += random.choices(self._vocabulary, cum_weights=self._get_weights(words[-1]))
        return words[1:]

    def _compute_weights(self, previous_word: str) -> list[float]:
        return list(accumulate(self.get_probability(word, previous_word) for word in self._vocabulary))
