import re
import unicodedata
from functools import cache
from pathlib import Path

from django.conf import settings

from community.errors import CommunityError, ErrorCode

# Letters and symbols that render as blank: the Hangul fillers and the empty Braille cell.
BLANK_CHARACTERS = "\u115f\u1160\u3164\uffa0\u2800"

# A bare domain counts only with a suffix that is not an English word, so that a missing space
# after a full stop ("lost 3 kg.so happy") is not a link.
LINK_PATTERN = re.compile(
    r"""
    [a-z]://
    | \bwww\.\w
    | \w\.(?:com|net|org|io|co|biz|info|xyz|app|ly|gg|ru|cn|uk|de|eu)\b(?!-)
    | [a-z]\.[a-z]{2,}/(?!or\b)\w
    """,
    re.VERBOSE,
)


def is_invisible(character: str) -> bool:
    category = unicodedata.category(character)
    return category in {"Cc", "Cf", "Mn", "Me"} or character in BLANK_CHARACTERS


def normalize_text(text: str) -> str:
    """Fold case, width and accents, drop invisible characters and collapse whitespace."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    visible = (char for char in decomposed if char.isspace() or not is_invisible(char))
    return " ".join("".join(visible).split())


def join_words(text: str) -> str:
    """Return the words of `text` between single spaces, so a substring match is whole-word."""
    words = re.findall(r"[^\W_]+", normalize_text(text))
    return f" {' '.join(words)} "


@cache
def load_blocked_terms(path: Path) -> list[str]:
    lines = (line.strip() for line in path.read_text(encoding="utf-8").splitlines())
    return [join_words(line) for line in lines if line and not line.startswith("#")]


def check_content(body: str) -> None:
    if LINK_PATTERN.search(normalize_text(body)):
        raise CommunityError(ErrorCode.LINK_NOT_ALLOWED)
    words = join_words(body)
    if any(term in words for term in load_blocked_terms(settings.BLOCKED_TERMS_FILE)):
        raise CommunityError(ErrorCode.BLOCKED_TERM)
