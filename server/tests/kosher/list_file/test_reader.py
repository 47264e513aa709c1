import pytest

from shamash.kosher.list_file.reader import read_list_file
from shamash.kosher.listings import Listing

HEADER = "barcode,name,brand,category,status,note\n"
BISCUITS_ROW = "2000000000015,Biscuits,Sample Bakery,dairy,certified,Passover\n"
BISCUITS = Listing(
    "02000000000015",
    "02000000000015",
    "Biscuits",
    "Sample Bakery",
    "dairy",
    "certified",
    "Passover",
)


@pytest.fixture
def read_csv(tmp_path):
    def read(text, file_encoding="utf-8", **options):
        path = tmp_path / "list.csv"
        path.write_bytes(text.encode(file_encoding))
        return read_list_file(path, **options)

    return read


@pytest.mark.parametrize(
    "text",
    [
        HEADER + BISCUITS_ROW,
        (HEADER + BISCUITS_ROW).replace(",", ";").replace("\n", "\r\n"),
        (HEADER + BISCUITS_ROW).replace(",", "\t"),
        f"Kosher list, March\n\n{HEADER}\n,,,,,\n{BISCUITS_ROW}\n",
        HEADER + BISCUITS_ROW + HEADER + BISCUITS_ROW,
        "NOTE,Status:,Category,Brand,Product name,Barcode (EAN)\n"
        "Passover, CERTIFIED ,Dairy,Sample  Bakery,Biscuits,2000000000015",
        "Code-barres;Nom;Marque;Catégorie;Statut;Remarque\n"
        "2000000000015;Biscuits;Sample Bakery;Lait;Certifié;Passover",
        "\u200fברקוד,שם,מותג,קטגוריה,סטטוס,הערה\n"
        "2000000000015,Biscuits,Sample Bakery,חֲלָבִי,כשר,Passover",
        "UPC/EAN,Name / Nom,Manufacturer,Kosher type,Status / סטטוס,Conditions\n" + BISCUITS_ROW,
    ],
    ids=[
        "clean",
        "semicolons",
        "tabs",
        "title",
        "repeated",
        "reordered",
        "french",
        "hebrew",
        "synonyms",
    ],
)
def test_reads_a_saved_list_like_a_clean_one(read_csv, text):
    parsed = read_csv(text)

    assert (parsed.listings, parsed.errors) == ([BISCUITS], [])


@pytest.mark.parametrize(
    ("name", "file_encoding"),
    [
        ("Crème à l’œuf", "cp1252"),
        ("עוגיות דבש", "cp1255"),
        ("Crème דבש", "utf-8-sig"),
        ("Crème דבש", "utf-16"),
    ],
)
def test_reads_windows_encodings(read_csv, name, file_encoding):
    parsed = read_csv(f"name,status\n{name},certified", file_encoding)

    assert parsed.listings[0].name == name


def test_uses_the_given_encoding(read_csv):
    parsed = read_csv("name,status\nCrème,certified", "mac_roman", encoding="mac_roman")

    assert parsed.listings[0].name == "Crème"


@pytest.mark.parametrize("file_encoding", ["cp850", "mac_roman"])
def test_refuses_an_encoding_that_would_garble_accents(read_csv, file_encoding):
    [error] = read_csv("name,status\nThé,certified", file_encoding).errors

    assert error.row_number == 2
    assert "--encoding" in error.message


def test_prefers_the_brand_column_to_the_manufacturer(read_csv):
    parsed = read_csv("שם,יצרן,מותג,סטטוס\nTea,Sample Foods,Sample Leaf,כשר")

    assert parsed.listings[0].brand == "Sample Leaf"


@pytest.mark.parametrize("status", ["not_kosher", "Not Kosher", "non-casher", "לא כשר"])
def test_reads_a_negative_status(read_csv, status):
    assert read_csv(f"name,status\nSweets,{status}").listings[0].status == "not_kosher"


def test_creates_one_listing_per_barcode(read_csv):
    parsed = read_csv(f"{HEADER}2000000000015 / 2000000000022,Tea,,parve,certified,")

    assert [listing.barcode for listing in parsed.listings] == ["02000000000015", "02000000000022"]


def test_id_without_a_barcode_ignores_case_and_accents(read_csv):
    first = read_csv(f"{HEADER},Thé vert,Sample,,certified,").listings[0]
    second = read_csv(f"{HEADER},THE VERT,sample,,not kosher,").listings[0]

    assert first.product_id == second.product_id


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("2E+12,Tea,,,certified,", "scientific notation"),
        ("2000000000016,Tea,,,certified,", "wrong check digit"),
        ("01234565,Tea,,,certified,", "ambiguous"),
        (",Tea,,,not certified,", 'Unknown status "not certified"'),
        (",Tea,,,kosher?,", 'Unknown status "kosher?"'),
        (",Tea,,,,", "status is missing"),
        (",,,,certified,", "name is missing"),
        (",Tea,,drinks,certified,", 'Unknown category "drinks"'),
        (",Tea,,,certified,??? ?????", "question marks in place of letters"),
        (",Tea,,,certified,#REF!", "formula error"),
        (",Tea,,,certified,#NUM!", "formula error"),
        (f",{'x' * 301},,,certified,", "exceeds 300 characters"),
        (",Tea,,,certified,Passover, France only", "more cells than the header"),
        (',Tea,,,certified,"Passover\n,Coffee,,,not kosher,', "quotation marks"),
    ],
)
def test_reports_a_rejected_row_by_its_spreadsheet_number(read_csv, row, expected_message):
    parsed = read_csv(f"Title\n{HEADER}\n{BISCUITS_ROW}{row}")

    [error] = parsed.errors
    assert error.row_number == 5
    assert expected_message in error.message
    assert parsed.listings == [BISCUITS]


def test_rejects_every_row_of_a_conflict(read_csv):
    parsed = read_csv(HEADER + BISCUITS_ROW + BISCUITS_ROW.replace("certified", "not kosher"))

    assert [error.row_number for error in parsed.errors] == [2, 3]
    assert "different status" in parsed.errors[0].message
    assert parsed.listings == []


def test_a_conflict_rejects_the_other_barcodes_of_its_row(read_csv):
    parsed = read_csv(f"{HEADER}20000004;20000011,Tea,,,certified,\n20000011,Tea,,,not kosher,")

    assert parsed.listings == []


def test_joins_several_note_columns(read_csv):
    parsed = read_csv("name,status,note,remarks\nTea,certified,Passover,France only")

    assert parsed.listings[0].note == "Passover; France only"


@pytest.mark.parametrize(
    "text",
    [
        "name,,status\nTea,Passover only,certified",
        ",name,status\n20000004,Tea,certified",
    ],
    ids=["note", "barcode"],
)
def test_rejects_a_value_in_an_untitled_column(read_csv, text):
    [error] = read_csv(text).errors

    assert "but no title" in error.message


@pytest.mark.parametrize(
    "text",
    ["name,,status\nTea,,certified", ",name,status\n1,Tea,certified"],
    ids=["empty", "row counter"],
)
def test_accepts_an_untitled_column_without_product_data(read_csv, text):
    assert read_csv(text).errors == []


def test_names_the_ignored_columns(read_csv):
    assert read_csv("name,status,Price\nTea,certified,3").ignored_columns == ["Price"]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header"),
        (BISCUITS_ROW, "No header"),
        (HEADER, "no products"),
        ("name,status,ean,upc\nTea,certified,,", "both hold the barcode"),
        ("PK\x03\x04 truncated", "not a readable XLSX"),
    ],
)
def test_rejects_a_file_without_a_usable_list(read_csv, text, expected_message):
    [error] = read_csv(text).errors

    assert expected_message in error.message
