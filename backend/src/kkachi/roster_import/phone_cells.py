"""Reads the guardian numbers in one cell. Whatever is uncertain is reported and left out."""

import re
import unicodedata
from dataclasses import dataclass

from kkachi.phone import normalize_phone
from kkachi.roster_import.problems import RowProblem
from kkachi.roster_import.reading import TRUNCATION_MARK

MOTHER = "어머니"
FATHER = "아버지"
GUARDIAN = "보호자"

GUARDIAN_NAME_BY_LABEL = {
    **dict.fromkeys(["모", "母", "어머니", "어머님", "엄마", "mother", "mom", "mum"], MOTHER),
    **dict.fromkeys(["부", "父", "아버지", "아버님", "아빠", "father", "dad"], FATHER),
    **dict.fromkeys(["보호자", "학부모", "부모", "부모님", "guardian", "parent"], GUARDIAN),
    **{label: label for label in ["할머니", "할아버지", "외할머니", "외할아버지", "조모", "조부"]},
    **{label: label for label in ["이모", "고모", "삼촌"]},
}
STUDENT_LABELS = {"학생", "본인", "원생", "student", "self"}
BLANK_MARKERS = {"", "없음", "미상", "x", "na", "none", "null"}
# Vendors' programs store this where a number is required and unknown.
PLACEHOLDER_PHONES = {"+821000000000", "+82100000000"}

# The digit groups are checked too: 010-2345-678 lost a digit, and is not 010-234-5678.
MOBILE_NUMBER_PATTERN = re.compile(
    r"(?<![\d+-])((?:\+?82[-. ]*(?:\(0\)|0)? ?|0)10[-.) ]*\d{3,4}[-. ]*\d{4}|10\d{8})(?!\d|[-.]\d)", re.ASCII
)
ENTRY_SEPARATOR_PATTERN = re.compile(r"[,;/|\n]")
DECIMAL_ZEROS_PATTERN = re.compile(r"^(\d{10,12})[.,]0+$")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d[.,]?\d*E\+?\d+", re.IGNORECASE)
DIGIT_PATTERN = re.compile(r"\d")
PUNCTUATION_PATTERN = re.compile(r"[\W_]")


@dataclass(frozen=True)
class CellPhone:
    phone: str
    # From a label such as (모). None without one.
    guardian_name: str | None = None


@dataclass(frozen=True)
class RejectedText:
    problem: RowProblem
    text: str


def parse_phone_cell(cell: str) -> list[CellPhone | RejectedText]:
    # Almost every cell is one bare number, and a file has tens of thousands.
    if MOBILE_NUMBER_PATTERN.fullmatch(cell):
        return [parse_number(cell, label="", entry=cell)]
    text = DECIMAL_ZEROS_PATTERN.sub(r"\1", unicodedata.normalize("NFKC", cell))
    if extract_label(text) in BLANK_MARKERS:
        return []
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        return [RejectedText(RowProblem.ROUNDED_PHONE, cell)]
    if not MOBILE_NUMBER_PATTERN.search(text):
        return [RejectedText(RowProblem.INVALID_PHONE, cell)]
    entries = [entry.strip() for entry in ENTRY_SEPARATOR_PATTERN.split(text) if extract_label(entry)]
    # A label on its own could describe any number in the cell.
    if cell.endswith(TRUNCATION_MARK) or not all(DIGIT_PATTERN.search(entry) for entry in entries):
        return [RejectedText(RowProblem.UNCLEAR_PHONE, cell)]
    return [result for entry in entries for result in parse_entry(entry)]


def parse_entry(entry: str) -> list[CellPhone | RejectedText]:
    """Read numbers that only spaces and labels separate. The labels all precede, or all follow, them."""
    segments = MOBILE_NUMBER_PATTERN.split(entry)
    numbers = segments[1::2]
    labels = [extract_label(segment) for segment in segments[::2]]
    if not numbers:
        return [RejectedText(RowProblem.INVALID_PHONE, entry)]
    is_prefixed, is_suffixed = bool(labels[0]), bool(labels[-1])
    if DIGIT_PATTERN.search("".join(labels)) or (any(labels) and is_prefixed == is_suffixed):
        return [RejectedText(RowProblem.UNCLEAR_PHONE, entry)]
    number_labels = labels[:-1] if is_prefixed else labels[1:]
    return [parse_number(number, label, entry) for number, label in zip(numbers, number_labels, strict=True)]


def parse_number(number: str, label: str, entry: str) -> CellPhone | RejectedText:
    # Excel stores 01023456789 as the number 1023456789.
    phone = normalize_phone(f"0{number}" if number.startswith("10") else number)
    if phone is None or phone in PLACEHOLDER_PHONES:
        return RejectedText(RowProblem.INVALID_PHONE, number)
    if label in STUDENT_LABELS:
        return RejectedText(RowProblem.STUDENT_PHONE, number)
    # Any other note can mean that the number must not be used, as 결번 and 연락금지 do.
    if label and label not in GUARDIAN_NAME_BY_LABEL:
        return RejectedText(RowProblem.UNCLEAR_PHONE, entry)
    return CellPhone(phone, GUARDIAN_NAME_BY_LABEL.get(label))


def extract_label(text: str) -> str:
    return PUNCTUATION_PATTERN.sub("", text).casefold()


def contains_mobile_number(cell: str) -> bool:
    return MOBILE_NUMBER_PATTERN.search(cell) is not None
