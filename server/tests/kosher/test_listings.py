import pytest

from shamash.kosher.listings import compute_product_id


@pytest.mark.parametrize(
    ("name", "brand", "expected_id"),
    [
        ("Thé d’Éden ™", "Straße", "n011931b676675295c4a0"),
        ("עוּגִיּוֹת ׀ דְּבַשׁ", "בֵּית־לֶחֶם", "nc017dfce97c50e7217fb"),
        ("Œufs", "", "n11c89bbbf46cc3f2118f"),
    ],
)
def test_a_product_keeps_the_id_that_phones_have_stored(name, brand, expected_id):
    assert compute_product_id(None, name, brand) == expected_id
