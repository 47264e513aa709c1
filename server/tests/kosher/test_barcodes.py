import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shamash.kosher.barcodes import (
    InvalidBarcodeError,
    compute_check_digit,
    convert_to_key,
    expand_upc_e,
    has_valid_check_digit,
)

seeded = settings(derandomize=True, database=None, deadline=None)
ean_13_codes = (
    st.integers(10**8, 10**12 - 1)
    .map(lambda number: f"{number:012}")
    .map(lambda payload: payload + compute_check_digit(payload))
)


@pytest.mark.parametrize(
    ("digits", "expected_key"),
    [
        ("2000000000015", "02000000000015"),
        ("050000463916", "00050000463916"),
        ("0050000463916", "00050000463916"),
        ("50000463916", "00050000463916"),
        ("20000004", "00000020000004"),
        ("00985234", "00009800000524"),
        ("985234", "00009800000524"),
    ],
)
def test_converts_a_code_to_its_key(digits, expected_key):
    assert convert_to_key(digits) == expected_key


@pytest.mark.parametrize(
    ("upc_e", "expected_upc_a"),
    [
        ("01234505", "012000003455"),
        ("01234523", "012200003453"),
        ("01234531", "012300000451"),
        ("01234543", "012340000053"),
        ("01234565", "012345000065"),
    ],
)
def test_expands_each_upc_e_mode(upc_e, expected_upc_a):
    assert expand_upc_e(upc_e) == expected_upc_a


def test_names_both_keys_of_an_ambiguous_code():
    with pytest.raises(InvalidBarcodeError, match=r"00000001234565 .* 00012345000065"):
        convert_to_key("01234565")


@pytest.mark.parametrize("digits", ["17", "000000000000", "200000000000015"])
def test_rejects_an_impossible_code(digits):
    with pytest.raises(InvalidBarcodeError, match="not an EAN or UPC code"):
        convert_to_key(digits)


@seeded
@given(ean_13_codes)
def test_lost_leading_zeros_do_not_change_the_key(code):
    assert convert_to_key(code.lstrip("0")) == f"0{code}"


@seeded
@given(ean_13_codes, st.integers(0, 12), st.integers(1, 9))
def test_any_single_wrong_digit_fails_the_check(code, index, increment):
    wrong_digit = (int(code[index]) + increment) % 10

    assert not has_valid_check_digit(f"{code[:index]}{wrong_digit}{code[index + 1 :]}")
