from uuid import NAMESPACE_OID, uuid5

from hypothesis import given, seed
from hypothesis import strategies as st

from kkachi.batches.addressees import merge_addressees
from kkachi.batches.schemas import Addressee
from tests.support.rule_cases import parametrize_cases


def build_addressee(fields):
    student_ids = [uuid5(NAMESPACE_OID, name) for name in fields["studentNames"]]
    return Addressee.model_validate(
        {**fields, "studentIds": student_ids, "guardianIds": student_ids}, by_alias=True
    )


phones = st.sampled_from(["+821055500001", "+821055500002", "+821055500003"])
guardians = st.fixed_dictionaries(
    {
        "source": st.just("guardian"),
        "phone": phones,
        "name": st.just("어머니"),
        "studentNames": st.sampled_from([["민지"], ["민준"], ["서연"]]),
    }
)
numbers = st.fixed_dictionaries(
    {
        "source": st.sampled_from(["contact", "manual"]),
        "phone": phones,
        "name": st.none(),
        "studentNames": st.just([]),
    }
)
addressee_lists = st.lists((guardians | numbers).map(build_addressee))


@parametrize_cases("mergeRecipients")
def test_merge_matches_the_shared_case(case):
    merged = merge_addressees(map(build_addressee, case["input"]))

    assert merged == [build_addressee(fields) for fields in case["expected"]]


@seed(1)
@given(addressees=addressee_lists)
def test_merge_keeps_each_number_once_in_order(addressees):
    merged = merge_addressees(addressees)

    assert [item.phone for item in merged] == list(dict.fromkeys(item.phone for item in addressees))


@seed(1)
@given(addressees=addressee_lists)
def test_merge_names_each_selected_student_once_and_only_to_their_own_number(addressees):
    def list_pairs(items):
        return [(item.phone, name) for item in items for name in item.student_names]

    assert sorted(list_pairs(merge_addressees(addressees))) == sorted(set(list_pairs(addressees)))
