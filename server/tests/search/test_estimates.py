from fieldroom.search.estimates import compute_scan_limit

ASSET_COUNT = 1_000_000


def test_rare_term_is_not_scanned_for():
    assert compute_scan_limit(100, ASSET_COUNT, page_size=30) == 0


def test_scan_for_a_term_in_one_asset_of_a_hundred_can_fill_its_page():
    assert compute_scan_limit(ASSET_COUNT // 100, ASSET_COUNT, page_size=30) > 30 * 100


def test_scan_for_a_frequent_term_reads_a_small_part_of_the_assets():
    assert compute_scan_limit(ASSET_COUNT // 2, ASSET_COUNT, page_size=30) < ASSET_COUNT / 10
