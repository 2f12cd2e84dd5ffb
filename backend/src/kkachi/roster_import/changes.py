"""The difference between a file's entry and the stored student that it describes."""

from dataclasses import dataclass, field

from kkachi.roster_import.entries import GuardianEntry, StudentEntry, build_name_key
from kkachi.roster_import.phone_cells import GUARDIAN, GUARDIAN_NAME_BY_LABEL
from kkachi.roster_import.stored_roster import StoredGuardian, StoredStudent

RELATION_NAMES = frozenset(GUARDIAN_NAME_BY_LABEL.values()) - {GUARDIAN}


@dataclass(frozen=True)
class GuardianUpdate:
    stored: StoredGuardian
    name: str
    phone: str


@dataclass(frozen=True)
class StudentChange:
    entry: StudentEntry
    student: StoredStudent
    # None leaves the student active or inactive.
    new_active: bool | None = None
    added_class_names: list[str] = field(default_factory=list)
    added_guardians: list[GuardianEntry] = field(default_factory=list)
    guardian_updates: list[GuardianUpdate] = field(default_factory=list)

    @property
    def is_empty(self) -> bool:
        has_additions = self.added_class_names or self.added_guardians or self.guardian_updates
        return self.new_active is None and not has_additions

    @property
    def replaces_number(self) -> bool:
        return any(update.phone != update.stored.phone for update in self.guardian_updates)

    @property
    def unlisted_guardians(self) -> list[StoredGuardian]:
        """The stored guardians that the file does not list and the change does not replace."""
        handled_phones = self.entry.phones | {update.stored.phone for update in self.guardian_updates}
        return [guardian for guardian in self.student.guardians if guardian.phone not in handled_phones]

    @property
    def unlisted_class_names(self) -> list[str]:
        return [
            name for name in self.student.class_names if build_name_key(name) not in self.entry.class_keys
        ]


def build_change(entry: StudentEntry, student: StoredStudent, *, replace_numbers: bool) -> StudentChange:
    """With `replace_numbers`, a new number replaces a stored one that the file no longer lists."""
    new_active = entry.active if entry.active != student.active else None
    if entry.active is False:
        return StudentChange(entry, student, new_active)

    stored_by_phone = {guardian.phone: guardian for guardian in student.guardians}
    new_guardians = [guardian for guardian in entry.guardians if guardian.phone not in stored_by_phone]
    if replace_numbers:
        unlisted_guardians = [
            guardian for guardian in student.guardians if guardian.phone not in entry.phones
        ]
        stored_by_phone |= pair_guardians(new_guardians, unlisted_guardians)

    guardian_updates = []
    for guardian in entry.guardians:
        if stored := stored_by_phone.get(guardian.phone):
            update = GuardianUpdate(stored, choose_guardian_name(guardian, stored), guardian.phone)
            if (update.name, update.phone) != (stored.name, stored.phone):
                guardian_updates.append(update)
    new_class_names = [name for name in entry.class_names if build_name_key(name) not in student.class_keys]
    return StudentChange(
        entry,
        student,
        new_active,
        # An inactive student is in no class.
        added_class_names=new_class_names if student.active or new_active else [],
        added_guardians=[guardian for guardian in new_guardians if guardian.phone not in stored_by_phone],
        guardian_updates=guardian_updates,
    )


def pair_guardians(
    new_guardians: list[GuardianEntry], unlisted_guardians: list[StoredGuardian]
) -> dict[str, StoredGuardian]:
    """Return, by new number, the stored guardian that it could belong to. Equal names are paired first."""
    stored_by_phone: dict[str, StoredGuardian] = {}
    for is_pair in (has_same_name, could_be_same_person):
        for guardian in new_guardians:
            for stored in unlisted_guardians:
                if stored not in stored_by_phone.values() and is_pair(guardian, stored):
                    stored_by_phone.setdefault(guardian.phone, stored)
    return stored_by_phone


def has_same_name(guardian: GuardianEntry, stored: StoredGuardian) -> bool:
    return guardian.name == stored.name


def could_be_same_person(guardian: GuardianEntry, stored: StoredGuardian) -> bool:
    return not {guardian.name, stored.name} <= RELATION_NAMES


def choose_guardian_name(guardian: GuardianEntry, stored: StoredGuardian) -> str:
    return guardian.name if guardian.has_personal_name or stored.name == GUARDIAN else stored.name
