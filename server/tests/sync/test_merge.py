from uuid import uuid4

from hypothesis import given, settings
from hypothesis import strategies as st

from landside.sync.fields import PassengerFields
from landside.sync.merge import merge_change
from landside.sync.schemas import PassengerChange
from tests.support.sync import build_change

RECORD_ID = str(uuid4())
FIELD_NAMES = frozenset(PassengerFields.model_fields)

edits = st.dictionaries(
    st.sampled_from(["name", "phone", "notes"]), st.sampled_from([None, "a", "b"]), min_size=1
)
histories = st.lists(edits, min_size=1, max_size=8).map(
    lambda items: [
        PassengerChange(**build_change(RECORD_ID, second, **item)) for second, item in enumerate(items)
    ]
)
seeded = settings(derandomize=True, deadline=None)


def merge_all(changes):
    row = None
    for change in changes:
        row = merge_change(row, change, FIELD_NAMES) or row
    return row


@seeded
@given(histories, st.data())
def test_order_and_repetition_do_not_matter(history, data):
    shuffled_history = data.draw(st.permutations(history * 2))

    assert merge_all(shuffled_history) == merge_all(history)


@seeded
@given(histories, st.data())
def test_uploading_a_pulled_copy_equals_replaying_its_changes(history, data):
    shuffled_history = data.draw(st.permutations(history))
    split_index = data.draw(st.integers(1, len(history)))
    pulled_copy = PassengerChange(**merge_all(shuffled_history[:split_index]))

    assert merge_all([*shuffled_history[split_index:], pulled_copy]) == merge_all(history)
