import pytest

from fieldroom.assets.models import AssetKind
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Role
from tests.support.clients import get_problem
from tests.support.factories import create_asset, create_folder, insert_row


def search_titles(client, query, **params):
    return client.list_values("/search", "title", q=query, **params)


async def join_organisation(client, org_id):
    await insert_row(Member(org_id=org_id, user_id=client.member.user_id, role=Role.FIELD))


def format_segments(segments):
    return "".join(
        f"[{segment['text']}]" if segment["isMatch"] else segment["text"] for segment in segments
    )


@pytest.mark.parametrize(
    ("title", "query", "expected"),
    [
        ("Turbine 4 blade", "BLA turb", "[Turb]ine 4 [bla]de"),
        ("Cable blade", "bl", "Cable [bl]ade"),
        ("IMG_2041.jpg", "IMG_2041", "[IMG]_[2041].jpg"),
        ("O’Brien farm", "O'Brien", "[O’Brien] farm"),
        ("Toit de l'Église", "eglise", "Toit de l'[Église]"),
        ("Große Straße in Tromsø", "strasse tromso", "Große [Straße] in [Tromsø]"),
        ("100% done", "100%", "[100]% done"),
        ("A & B", "a & b", "[A] & [B]"),
        ("북쪽교량점검", "교량", "북쪽[교량]점검"),
        ("風力タービン点検", "タービン", "風力[タービン]点検"),
        ("A3大桥", "大桥", "A3[大桥]"),
        ("检查大桥", "桥", "检查大[桥]"),
        ("Опора МОСТА", "мост", "Опора [МОСТ]А"),
    ],
)
async def test_title_is_found_and_highlighted(field, folder, title, query, expected):
    await create_asset(folder, title=title)
    await create_asset(folder, title="Other")

    [match] = await field.list_values("/search", "match", q=query)

    assert format_segments(match["title"]) == expected


@pytest.mark.parametrize("query", ["b", "blad", "blade", "4"])
@pytest.mark.parametrize("column_name", ["title", "document_text", "folder_vector"])
async def test_word_is_found_by_each_of_its_prefixes(field, folder, column_name, query):
    # `folder_vector` is stored as given, like a stored row whose names are indexed as whole words.
    asset = await create_asset(folder, **{column_name: "blade 4"})

    assert await field.list_values("/search", "id", q=query) == [str(asset.id)]


@pytest.mark.parametrize("query", ["%", "_", "' | !", "\\", "\0", "lade", "blades", "blade:* | x"])
async def test_query_is_plain_text(field, folder, query):
    await create_asset(folder, title="Blade")

    assert await search_titles(field, query) == []


@pytest.mark.parametrize("role", [Role.ANALYST, Role.ADMIN])
async def test_search_excludes_private_assets_of_other_members(create_client, private_folder, role):
    await create_asset(private_folder, title="Culvert")

    assert await search_titles(await create_client(role), "culvert") == []


async def test_search_includes_own_private_assets(field, private_folder):
    await create_asset(private_folder, title="Culvert")

    assert await search_titles(field, "culvert") == ["Culvert"]


async def test_results_follow_the_rename_of_an_ancestor_folder(field, folder):
    await field.upload_file(await create_folder(field.member, name="Pier", parent=folder), b"data")

    await field.patch(f"/folders/{folder.id}", json={"name": "Harbour"})

    [match] = await field.list_values("/search", "match", q="harbour")
    assert match["folderNames"] == ["Harbour", "Pier"]
    assert await search_titles(field, folder.name) == []


async def test_folder_path_omits_a_parent_that_is_private_to_another_member(analyst, admin, folder):
    await create_asset(
        await create_folder(analyst.member, name="Pier", parent=folder, private=True)
    )
    await admin.patch(f"/folders/{folder.id}", json={"visibility": "private"})

    [match] = await analyst.list_values("/search", "match", q="photo")

    assert match["folderNames"] == ["Pier"]


@pytest.mark.parametrize(
    ("visibilities", "expected_count"), [(["private"], 0), (["private", "shared"], 1)]
)
async def test_parent_name_matches_only_while_the_parent_is_visible(
    analyst, admin, visibilities, expected_count
):
    parent = await create_folder(admin.member)
    await create_asset(await create_folder(analyst.member, parent=parent, private=True))

    for visibility in visibilities:
        await admin.patch(
            f"/folders/{parent.id}", json={"name": "Merger", "visibility": visibility}
        )

    assert len(await analyst.list_values("/search", "id", q="merger")) == expected_count


async def test_snippet_shows_the_match_in_a_document(field, folder):
    text = "Straße\n" * 50 + "The inspection found that erosion along the blade tip was severe."
    await create_asset(folder, kind=AssetKind.DOCUMENT, document_text=text)

    [match] = await field.list_values("/search", "match", q="blade")

    assert format_segments(match["snippet"]) == "…that erosion along the [blade] tip was severe."


@pytest.mark.parametrize(
    ("is_member", "is_widened", "expected"),
    [(True, True, ["Buoy"]), (True, False, []), (False, True, [])],
)
async def test_other_organisation_is_searched_only_for_its_member_on_request(
    field, foreign_admin, is_member, is_widened, expected
):
    await create_asset(await create_folder(foreign_admin.member), title="Buoy")
    if is_member:
        await join_organisation(field, foreign_admin.member.org_id)

    assert await search_titles(field, "buoy", allOrganisations=is_widened) == expected


@pytest.mark.parametrize("own_titles", ["AC", "ABC"])
async def test_pages_merge_the_organisations_in_order(field, folder, foreign_admin, own_titles):
    await join_organisation(field, foreign_admin.member.org_id)
    foreign_folder = await create_folder(foreign_admin.member)
    for title in "ABC":
        await create_asset(folder if title in own_titles else foreign_folder, title=title)
    params = {"allOrganisations": True, "sort": "title", "limit": 2}

    first_page = await field.get_json("/search", q="photo", **params)

    assert [item["title"] for item in first_page["items"]] == ["A", "B"]
    assert await search_titles(field, "photo", cursor=first_page["nextCursor"], **params) == ["C"]


async def test_private_asset_of_another_organisation_is_not_found(field, foreign_admin):
    await join_organisation(field, foreign_admin.member.org_id)
    await create_asset(await create_folder(foreign_admin.member, private=True), title="Buoy")

    assert await search_titles(field, "buoy", allOrganisations=True) == []


async def test_overlong_query_is_refused(field):
    assert get_problem(await field.get("/search", params={"q": "x" * 201})) == (
        422,
        "validation_failed",
    )
