"""Request bodies for `POST /batches` and its preview."""


def build_guardian_recipient(student, index=0):
    return {"source": "guardian", "guardianId": str(student.guardians[index].id)}


def build_manual_recipients(count):
    return [{"source": "manual", "phone": f"0105552{index:04d}"} for index in range(count)]


def build_batch_request(**fields):
    return {"body": "휴원 안내", "recipients": build_manual_recipients(1), **fields}
