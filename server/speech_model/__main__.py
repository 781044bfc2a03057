"""Rebuilds the committed speech model: `python -m speech_model`. Needs flite."""

from collections.abc import Iterator
from random import Random
from tempfile import NamedTemporaryFile

from pocketsphinx import Config, LogMath, NGramModel

from landside.extraction.speech.vocabulary import MODEL_DIRECTORY, format_class_word, get_phrase
from speech_model.classes import Weights, build_classes
from speech_model.general_english import GeneralEnglish
from speech_model.grammar import expand_rule, load_rules
from speech_model.ngrams import estimate_model
from speech_model.pronunciation import list_pronunciations

_SENTENCE_COUNT = 40_000
_GENERAL_PHRASE_LENGTH = 5
_LANGUAGE_WEIGHT = 6


def sample_sentences(english: GeneralEnglish) -> Iterator[list[str]]:
    """Yield orders from the grammar, each with a phrase of general English somewhere in it."""
    rules, random = load_rules(), Random(0)
    for _ in range(_SENTENCE_COUNT):
        words = expand_rule(rules, "order", random).replace("{", "[").replace("}", "]").split()
        index = random.randint(0, len(words))
        phrase = english.sample_phrase(_GENERAL_PHRASE_LENGTH, random)
        yield [*words[:index], *phrase, *words[index:]]


def unify_case(sentences: list[list[str]]) -> list[list[str]]:
    """Spell general English's "monday" as the grammar's "Monday", so that they share their counts."""
    names = {word.lower(): word for words in sentences for word in words if word.istitle() and len(word) > 1}
    return [[names.get(word, word) for word in words] for words in sentences]


def write_language_model(sentences: list[list[str]]) -> None:
    with NamedTemporaryFile("w", encoding="utf-8") as arpa_file:
        arpa_file.write(estimate_model(sentences))
        arpa_file.flush()
        model = NGramModel(Config(), LogMath(), arpa_file.name)
    model.write(str(MODEL_DIRECTORY / "orders.lm.bin"), NGramModel.str_to_type("bin"))


def format_class(name: str, weights: Weights) -> list[str]:
    """pocketsphinx applies its language weight to n-grams but not to class members, so it is applied here.

    It also rescales a class whose probabilities do not sum to 1. The last member, which has no
    pronunciation and is never recognised, takes the remainder.
    """
    total = sum(weights.values())
    members = [
        f"{format_class_word(member, name)} {max((weights[member] / total) ** _LANGUAGE_WEIGHT, 1e-35):.1g}"
        for member in sorted(weights)
    ]
    return [f"LMCLASS [{name}]", *members, f"{format_class_word('<remainder>', name)} 1", f"END [{name}]"]


def write_classes(classes: dict[str, Weights]) -> None:
    lines = [line for name, weights in classes.items() for line in format_class(name, weights)]
    write_lines("orders.classes", lines)
    class_tags = " ".join(f"[{name}]" for name in classes)
    write_lines("orders.lmctl", ["{ orders.classes }", f"orders.lm.bin orders {{ {class_tags} }}"])


def write_dictionary(words: set[str]) -> None:
    lines = [
        f"{word}({index}) {phones}" if index > 1 else f"{word} {phones}"
        for word in sorted(words)
        for index, phones in enumerate(list_pronunciations(get_phrase(word)), start=1)
    ]
    write_lines("orders.dict", lines)


def write_lines(file_name: str, lines: list[str]) -> None:
    (MODEL_DIRECTORY / file_name).write_text("\n".join(lines) + "\n", encoding="utf-8")


def build_model() -> None:
    english = GeneralEnglish()
    sentences = unify_case(list(sample_sentences(english)))
    classes = build_classes(english)
    write_language_model(sentences)
    write_classes(classes)
    plain_words = {word for words in sentences for word in words if not word.startswith("[")}
    class_words = {format_class_word(member, name) for name, members in classes.items() for member in members}
    write_dictionary(plain_words | class_words)


if __name__ == "__main__":
    build_model()
