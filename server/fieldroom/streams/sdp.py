"""Edits the SDP offers that the API relays to MediaMTX."""

import re

from fieldroom.core.errors import InvalidInputError

CANDIDATE_LINE = re.compile(r"^a=candidate:.*\n?", re.MULTILINE)
MEDIA_SECTION_START = re.compile(r"^(?=m=)", re.MULTILINE)
H264_PAYLOAD_TYPE = re.compile(r"^a=rtpmap:(\d+) H264/", re.MULTILINE | re.IGNORECASE)
PAYLOAD_ATTRIBUTE_LINE = re.compile(r"^a=(?:rtpmap|fmtp|rtcp-fb):(\d+) .*\n?", re.MULTILINE)


def remove_candidates(offer: str) -> str:
    """Keep MediaMTX from sending packets to addresses that a client names.

    It learns the client's real address from the client's own connectivity checks.
    """
    return CANDIDATE_LINE.sub("", offer)


def restrict_video_to_h264(offer: str) -> str:
    """Remove the other video codecs: MediaMTX would record a VP8 stream as audio only."""
    return "".join(
        filter_video_section(section) if section.startswith("m=video") else section
        for section in MEDIA_SECTION_START.split(offer)
    )


def filter_video_section(section: str) -> str:
    payload_types = H264_PAYLOAD_TYPE.findall(section)
    if not payload_types:
        raise InvalidInputError("h264_required", "The offer's video section lacks H.264.")
    media_line, _, attributes = section.partition("\n")
    # The media line is `m=video <port> <protocol> <payload type>...`.
    filtered_media_line = " ".join([*media_line.split()[:3], *payload_types])
    filtered_attributes = PAYLOAD_ATTRIBUTE_LINE.sub(
        lambda line: line[0] if line[1] in payload_types else "", attributes
    )
    return f"{filtered_media_line}\r\n{filtered_attributes}"
