class UnreadableMediaError(Exception):
    """The file is damaged, too large to decode, or not of the expected format."""
